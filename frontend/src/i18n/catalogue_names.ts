import type { TFunction } from 'i18next';

import { findDisease, findVaccine, sortDiseaseIds } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import type { Dose } from '@/domain/records/record_types';
import { memoizeByValue } from '@/domain/utils/memoize';

export interface CatalogueNames {
  getDiseaseName: (diseaseId: string) => string;
  /** "Diphtheria, tetanus, whooping cough" */
  formatDiseaseList: (diseaseIds: readonly string[]) => string;
  getVaccineName: (vaccineId: string) => string;
  /** The name of a logged vaccine, whether it is in the catalogue or not. */
  getDoseName: (dose: Pick<Dose, 'vaccineId' | 'customVaccineName'>) => string;
  /** Words a lifestyle condition of the pet rules. */
  getOptInText: (condition: string) => { title: string; hint: string };
}

const SEROGROUP_PREFIX = 'meningococcal_';

function isSerogroup(diseaseId: string): boolean {
  return diseaseId.startsWith(SEROGROUP_PREFIX);
}

function capitalize(text: string): string {
  return text.slice(0, 1).toUpperCase() + text.slice(1);
}

/** An id that a downloaded dataset added has no translation yet, so its English name is shown. */
export function createCatalogueNames(catalogue: Catalogue, t: TFunction): CatalogueNames {
  function translateDisease(diseaseId: string, form: 'name' | 'inlineName'): string {
    const defaultValue = findDisease(catalogue, diseaseId)?.name ?? t('catalogue.unknownDisease');
    return t(`diseases.${diseaseId}.${form}`, { defaultValue });
  }

  // The rows of a list repeat a few names, and a translation costs more than the rest of a row.
  const separator = t('common.listSeparator');
  const getInlineName = memoizeByValue((id: string) => translateDisease(id, 'inlineName'));
  const getVaccineName = memoizeByValue(translateVaccine);

  function formatDiseaseList(diseaseIds: readonly string[]): string {
    const sortedIds = sortDiseaseIds(catalogue, diseaseIds);
    const groups = sortedIds
      .filter(isSerogroup)
      .map((id) => id.slice(SEROGROUP_PREFIX.length).toUpperCase())
      .join(separator);
    const names = sortedIds.map((id) =>
      isSerogroup(id) ? t('catalogue.meningococcalGroups', { groups }) : getInlineName(id),
    );
    return capitalize([...new Set(names)].join(separator));
  }

  function translateVaccine(vaccineId: string): string {
    const vaccine = findVaccine(catalogue, vaccineId);
    if (!vaccine) return t('catalogue.unknownVaccine');
    // CDC's names for formulations are written for clinicians.
    if (vaccine.kind === 'formulation' && vaccine.genericId) {
      return translateVaccine(vaccine.genericId);
    }
    if (vaccine.kind !== 'generic') return vaccine.name;
    return t(`vaccines.${vaccineId}.name`, { defaultValue: vaccine.name });
  }

  return {
    getDiseaseName: (diseaseId) => translateDisease(diseaseId, 'name'),
    formatDiseaseList,
    getVaccineName,
    getDoseName: ({ vaccineId, customVaccineName }) =>
      vaccineId ? getVaccineName(vaccineId) : (customVaccineName ?? t('catalogue.unknownVaccine')),
    getOptInText: (condition) => ({
      title: t(`catalogue.optIns.${condition}.title`, {
        defaultValue: t('catalogue.unknownVaccine'),
      }),
      hint: t(`catalogue.optIns.${condition}.hint`, { defaultValue: '' }),
    }),
  };
}
