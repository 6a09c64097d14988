import type { Vaccine } from '@/domain/catalogue/catalogue_model';
import type { Dose } from '@/domain/records/record_types';

/** The fields of a dose that say which vaccine it was. */
export type VaccineChoice = Pick<Dose, 'vaccineId' | 'customVaccineName' | 'diseaseIds'>;

export function toVaccineChoice({ id, diseaseIds }: Vaccine): VaccineChoice {
  return { vaccineId: id, customVaccineName: null, diseaseIds };
}
