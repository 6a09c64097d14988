import { bundledDataset } from '@/dataset/bundled_dataset';
import { findCountry } from '@/domain/catalogue/country_lookup';

/** The entries of WHO's schedule table of 2025, by their codes in the dataset. */
const TABLE_CODES = `
  AD AE AF AG AI AL AM AO AR AT AU AW AZ BA BB BD BE BF BG BH BI BJ BM BN BO BQ BR BS BT BW BY BZ
  CA CD CF CG CH CI CK CL CM CN CO CR CU CV CW CY CZ DE DJ DK DM DO DZ EC EE EG ER ES ET FI FJ FM
  FR GA GB GD GE GH GM GN GQ GR GT GU GW GY HK HN HR HT HU ID IE IL IN IQ IR IS IT JM JO JP KE KG
  KH KI KM KN KP KR KW KY KZ LA LB LC LK LR LS LT LU LV LY MA MC MD ME MG MH MK ML MM MN MO MP MR
  MS MT MU MV MW MX MY MZ NA NC NE NG NI NL NO NP NR NU NZ OM PA PE PF PG PH PK PL PS PT PW PY QA
  RO RS RU RW SA SB SC SD SE SG SI SK SL SM SN SO SR SS ST SV SX SY SZ TC TD TG TH TJ TK TL TM TN
  TO TR TT TV TZ UA UG US UY UZ VC VE VG VN VU WF WS XE XK XS YE ZA ZM ZW
`
  .trim()
  .split(/\s+/);

describe("the entries of WHO's schedule table", () => {
  it('are all in the country list', () => {
    const countries = bundledDataset.getCountryList();

    expect(TABLE_CODES.filter((code) => !findCountry(countries, code))).toEqual([]);
  });

  it('all have a schedule, 216 in total', () => {
    const scheduledCodes = TABLE_CODES.filter(
      (code) => bundledDataset.getCountrySchedule(code)?.series.length,
    );

    expect(new Set(scheduledCodes).size).toBe(216);
  });
});
