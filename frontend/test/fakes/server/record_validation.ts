import * as v from 'valibot';

import { LIMITS } from '@/domain/records/limits';
import { RECORD_SCHEMAS } from '@/domain/records/record_schemas';
import type { RecordType } from '@/domain/records/record_types';

import type { WireRecord } from './database';
import { uuidSchema } from './routing';

function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.check((text) => [...text].length <= maxLength && !text.includes('\0')),
  );
}

export const nameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  createTextSchema(LIMITS.nameLength),
);
export const countrySchema = v.pipe(v.string(), v.regex(/^[A-Z]{2}$/));

const shortTextSchema = v.nullable(createTextSchema(LIMITS.shortTextLength));

/** The server's rules that are narrower than the app's record schemas, by field name. */
const FIELD_SCHEMAS: Record<string, v.GenericSchema> = {
  name: nameSchema,
  country: countrySchema,
  fromCountry: countrySchema,
  toCountry: countrySchema,
  birthCountry: v.nullable(countrySchema),
  countries: v.array(countrySchema),
  profileId: uuidSchema,
  doseId: uuidSchema,
  profileIds: v.array(uuidSchema),
  createdBy: v.nullable(uuidSchema),
  mergedIntoId: v.nullish(uuidSchema, null),
  customVaccineName: shortTextSchema,
  lot: shortTextSchema,
  clinic: shortTextSchema,
  notes: v.nullable(createTextSchema(LIMITS.noteLength)),
  time: v.pipe(v.string(), v.isoTime()),
};

const OMITTED_FIELD_DEFAULTS: Record<string, unknown> = {
  nullable: null,
  boolean: false,
  array: [],
};

/** Returns the known fields of `fields` with defaults filled in, or the first invalid field's name. */
export function validateRecord(
  type: RecordType,
  fields: WireRecord,
): { record: WireRecord } | { invalidField: string } {
  const record: WireRecord = { id: fields.id, updatedAt: fields.updatedAt };
  for (const [name, appSchema] of Object.entries<v.GenericSchema>(RECORD_SCHEMAS[type].entries)) {
    const value = name in fields ? fields[name] : OMITTED_FIELD_DEFAULTS[appSchema.type];
    const result = v.safeParse(FIELD_SCHEMAS[name] ?? appSchema, value);
    if (!result.success) {
      return { invalidField: name };
    }
    record[name] = result.output;
  }
  return { record };
}
