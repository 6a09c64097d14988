import type { GenericSchema } from 'valibot';

import { countryListSchema } from '@/domain/catalogue/country_model';
import { packedCatalogueSchema } from '@/domain/catalogue/packed_catalogue';
import { countryScheduleSchema, petSchedulesSchema } from '@/domain/schedule/rule_model';
import { travelRulesSchema } from '@/domain/travel/travel_model';

/** The parts that every dataset has. National schedules come in addition. */
export const REQUIRED_PART_SCHEMAS: Record<string, GenericSchema> = {
  catalogue: packedCatalogueSchema,
  countries: countryListSchema,
  pets: petSchedulesSchema,
  travel: travelRulesSchema,
  'schedules/international': countryScheduleSchema,
};

const NATIONAL_SCHEDULE_NAME = /^schedules\/[A-Z]{2}$/;

/** Returns undefined for a `partName` that this version of the app does not know. */
export function getPartSchema(partName: string): GenericSchema | undefined {
  return NATIONAL_SCHEDULE_NAME.test(partName)
    ? countryScheduleSchema
    : REQUIRED_PART_SCHEMAS[partName];
}
