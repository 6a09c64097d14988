export interface SourceCredit {
  /** A proper name, which is not translated. Null stands for the many single pages of a group. */
  name: string | null;
  /** A key of `settings.sources.licences`, or the name of a licence. */
  licence: 'publicDomain' | 'factsOnly' | 'CC BY 4.0' | 'Unicode License';
  url?: string;
}

interface CreditGroup {
  name: 'schedules' | 'travel' | 'catalogue' | 'pets' | 'countries';
  credits: readonly SourceCredit[];
}

export const CC_BY_URL = 'https://creativecommons.org/licenses/by/4.0/';

const OTHER_PAGES: SourceCredit = { name: null, licence: 'factsOnly' };

/** The sources of the dataset. Keep it equal to the Sources tables in docs/. */
export const CREDIT_GROUPS: readonly CreditGroup[] = [
  {
    name: 'schedules',
    credits: [
      {
        name: 'WHO and UNICEF national schedules and vaccine introductions (© WHO)',
        licence: 'factsOnly',
        url: 'https://immunizationdata.who.int',
      },
      { name: 'WHO recommendations for routine immunization (© WHO)', licence: 'factsOnly' },
      {
        name: 'CDC Clinical Decision Support for Immunization',
        licence: 'publicDomain',
        url: 'https://www.cdc.gov/iis/cdsi/',
      },
      { name: 'Weets et al., Vaccine 54 (2025); Our World in Data', licence: 'factsOnly' },
      OTHER_PAGES,
    ],
  },
  {
    name: 'travel',
    credits: [
      {
        name: "CDC Travelers' Health and Yellow Book",
        licence: 'publicDomain',
        url: 'https://wwwnc.cdc.gov/travel',
      },
      {
        name: 'NaTHNaC TravelHealthPro',
        licence: 'factsOnly',
        url: 'https://travelhealthpro.org.uk',
      },
      { name: 'WHO list of countries with yellow fever risk', licence: 'factsOnly' },
      {
        name: 'Regulations 2020/688, 2020/692 and 2026/636, © European Union',
        licence: 'CC BY 4.0',
      },
      OTHER_PAGES,
    ],
  },
  {
    name: 'catalogue',
    credits: [
      {
        name: 'NUVA, International Vaccine Codes Initiative',
        licence: 'CC BY 4.0',
        url: 'https://github.com/IVC-NUVA/NUVA',
      },
      { name: 'NUVA, Syadem', licence: 'factsOnly', url: 'https://github.com/Syadem/nuva' },
      { name: 'CDC vaccine codes and trade names', licence: 'publicDomain' },
      { name: 'Anses-ANMV; European Medicines Agency', licence: 'factsOnly' },
      { name: 'Vaccine Ontology', licence: 'CC BY 4.0' },
      { name: 'Kotdok', licence: 'factsOnly', url: 'https://github.com/vipanait/kotdok' },
      OTHER_PAGES,
    ],
  },
  {
    name: 'pets',
    credits: [
      {
        name: '© WSAVA vaccination guidelines, 2024',
        licence: 'factsOnly',
        url: 'https://doi.org/10.1111/jsap.13718',
      },
      { name: 'American Association of Equine Practitioners', licence: 'factsOnly' },
      { name: 'British Equine Veterinary Association', licence: 'factsOnly' },
      { name: 'American Ferret Association', licence: 'factsOnly' },
      OTHER_PAGES,
    ],
  },
  {
    name: 'countries',
    credits: [{ name: 'Unicode CLDR; ISO 3166-1', licence: 'Unicode License' }],
  },
];
