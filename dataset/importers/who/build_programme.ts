import { findDisease } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import type { RequirementRule } from '@/domain/schedule/rule_model';

import type { RowOutcome } from '../../lib/import_result';
import { INFORMATIONAL, USED } from '../../lib/source_account';
import type { Correction, CountryOverride } from './country_overrides';
import { ADULT_AGE } from './durations';
import { isInformation } from './information';
import { type Interpretation, interpretRows } from './interpret_rows';
import type { Introduction, NationalLimits, Programme, ProgrammeEntry } from './programme';
import { groupRows, type RowGroup, type TableRow } from './schedule_table';
import { createTableSource, MANDATE_SOURCE, MODEL_SOURCE, RECOMMENDATIONS_SOURCE } from './sources';
import { resolveVaccineCode } from './vaccine_codes';

/** One country's share of each source. */
export interface CountryInput extends Pick<Programme, 'introductions' | 'requirements' | 'season'> {
  rows: readonly TableRow[];
  override: CountryOverride;
}

interface ProgrammeResult {
  programme: Programme;
  outcomes: Map<TableRow, RowOutcome>;
}

const REPLACED: Interpretation = { exclusionReason: 'replaced by a country override' };

function getOutcome(interpretation: Interpretation): RowOutcome {
  if ('exclusionReason' in interpretation) {
    return { status: 'excluded', reason: interpretation.exclusionReason };
  }
  return isInformation(interpretation) ? INFORMATIONAL : USED;
}

function listRemovedNames(corrections: Correction[], groups: RowGroup[]): string[] {
  const removedNames = corrections.flatMap((correction) => correction.remove);
  const unknownName = removedNames.find((name) => !groups.some((group) => group.name === name));
  if (unknownName) throw new Error(`remove "${unknownName}" matches no table row`);
  return removedNames;
}

function listAddedEntries(catalogue: Catalogue, correction: Correction): ProgrammeEntry[] {
  return correction.add.map(({ vaccine, ages, for: population, ...audience }) => ({
    ...audience,
    vaccine: resolveVaccineCode(catalogue, vaccine),
    population,
    timings: ages,
    sourceId: correction.source,
  }));
}

function collectLimits(
  corrections: Correction[],
  selectedSex?: 'f' | 'm',
): Map<string, NationalLimits> {
  const limitsByDisease = new Map<string, NationalLimits>();
  for (const { limits, source } of corrections) {
    for (const { diseases, sex, lateCourse, ...ages } of limits) {
      if (sex !== selectedSex) continue;
      const corrected: NationalLimits = { ...ages };
      if (ages.maxStartAge ?? ages.maxAge) corrected.ageSourceId = source;
      if (lateCourse) corrected.lateStart = { ...lateCourse, sourceId: source };
      for (const id of diseases)
        limitsByDisease.set(id, { ...limitsByDisease.get(id), ...corrected });
    }
  }
  return limitsByDisease;
}

function listRequirements(corrections: Correction[]): RequirementRule[] | undefined {
  if (corrections.every((correction) => !correction.requirements)) return undefined;
  return corrections.flatMap(({ requirements = [], source }) =>
    requirements.map(({ diseases, maxAge = ADULT_AGE, ...fields }) => ({
      ...fields,
      diseaseIds: diseases,
      maxAge,
      sourceId: source,
    })),
  );
}

function correctIntroductions(reported: Introduction[], corrections: Correction[]): Introduction[] {
  const corrected = corrections
    .flatMap((correction) => correction.introductions)
    .flatMap(({ diseases, year }) => diseases.map((diseaseId) => ({ diseaseId, year })));
  const correctedIds = corrected.map(({ diseaseId }) => diseaseId);
  return [...corrected, ...reported.filter(({ diseaseId }) => !correctedIds.includes(diseaseId))];
}

function checkReferences(catalogue: Catalogue, programme: Programme, correction: Correction): void {
  if (!programme.sources.some(({ id }) => id === correction.source)) {
    throw new Error(`source "${correction.source}" is not declared`);
  }
  const unknownDiseaseId = [
    ...correction.limits,
    ...correction.introductions,
    ...(correction.requirements ?? []),
  ]
    .flatMap(({ diseases }) => diseases)
    .find((diseaseId) => !findDisease(catalogue, diseaseId));
  if (unknownDiseaseId) throw new Error(`disease "${unknownDiseaseId}" is not in the catalogue`);
}

/** Interprets a country's table rows and applies its corrections. */
export function buildProgramme(catalogue: Catalogue, input: CountryInput): ProgrammeResult {
  const { corrections, sources } = input.override;
  const groups = groupRows(input.rows);
  const removedNames = listRemovedNames(corrections, groups);
  const entries = corrections.flatMap((correction) => listAddedEntries(catalogue, correction));
  const outcomes = new Map<TableRow, RowOutcome>();
  for (const group of groups) {
    const isRemoved = removedNames.includes(group.name);
    const interpretation = isRemoved ? REPLACED : interpretRows(catalogue, group);
    if ('vaccine' in interpretation) entries.push(interpretation);
    group.rows.forEach((row) => outcomes.set(row, getOutcome(interpretation)));
  }

  const tableSources = input.rows.slice(0, 1).map((row) => createTableSource(row.YEAR));
  const programme: Programme = {
    sources: [...tableSources, ...sources, RECOMMENDATIONS_SOURCE, MODEL_SOURCE, MANDATE_SOURCE],
    entries,
    limits: collectLimits(corrections),
    limitsBySex: { f: collectLimits(corrections, 'f'), m: collectLimits(corrections, 'm') },
    introductions: correctIntroductions(input.introductions, corrections),
    requirements: listRequirements(corrections) ?? input.requirements,
    season: corrections.find((correction) => correction.season)?.season ?? input.season,
  };
  corrections.forEach((correction) => checkReferences(catalogue, programme, correction));
  return { programme, outcomes };
}
