import * as v from 'valibot';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;

const countrySchema = v.object({
  /** ISO 3166-1 alpha-2 code, or a user-assigned one: `XK` Kosovo, `XS` Saba, `XE` Sint Eustatius. */
  code: v.string(),
  /** Name by language code. */
  names: v.intersect([v.object({ en: v.string() }), v.record(v.string(), v.string())]),
  /** Abbreviations and former names that search accepts, such as `UK`. */
  aliases: v.array(v.string()),
  /** The order in which the country writes day, month and year in a numeric date. */
  dateOrder: v.picklist(DATE_ORDERS),
});

export const countryListSchema = v.array(countrySchema);

export type Country = v.InferOutput<typeof countrySchema>;
export type CountryList = v.InferOutput<typeof countryListSchema>;
export type DateOrder = (typeof DATE_ORDERS)[number];
