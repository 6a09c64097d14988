import type { Duration } from '@/domain/dates/duration';
import {
  INFORMATION_REASONS,
  type RequirementRule,
  type Season,
  type Source,
} from '@/domain/schedule/rule_model';

import type { Timing } from './age_notation';
import type { LateStart } from './disease_limits';
import type { ProgrammeVaccine } from './vaccine_codes';

/** `women` is the tetanus course for women of childbearing age. */
const SCHEDULED_POPULATIONS = ['children', 'adults', 'women', 'pregnancy'] as const;
export const POPULATIONS = [...SCHEDULED_POPULATIONS, 'catch_up', ...INFORMATION_REASONS] as const;

export type Population = (typeof POPULATIONS)[number];

/** Inclusive birth dates. */
export interface Cohort {
  bornFrom?: string;
  bornUntil?: string;
}

/** The doses of one product for one population, as the table or an override states them. */
export interface ProgrammeEntry extends Cohort {
  vaccine: ProgrammeVaccine;
  population: Population;
  /** In dose order. For `pregnancy`, ages are gestational. */
  timings: Timing[];
  /** The table's dose numbers, which can continue another product's. */
  doseNumbers?: number[];
  sex?: 'f' | 'm';
  season?: Season;
  sourceId: string;
}

/** National limits, which replace WHO's for a disease's childhood series. */
export interface NationalLimits {
  bornFrom?: string;
  minAge?: Duration;
  minInterval?: Duration;
  maxStartAge?: Duration;
  maxAge?: Duration;
  /** The source of `maxStartAge` and `maxAge`. */
  ageSourceId?: string;
  lateStart?: LateStart;
  /** How long the doses of an earlier pregnancy count towards the next one. */
  pregnancyDoseValidity?: Duration;
}

/** The first year of a disease's doses, from `fromDoseNumber` on, in the national programme. */
export interface Introduction {
  diseaseId: string;
  year: number;
  fromDoseNumber?: number;
}

/** Everything that the sources say about one country. */
export interface Programme {
  /** The first source stands for the whole schedule. */
  sources: Source[];
  entries: ProgrammeEntry[];
  limits: Map<string, NationalLimits>;
  /** Take precedence over `limits`. Those of `m` also apply where the sex is unknown. */
  limitsBySex: Record<'f' | 'm', Map<string, NationalLimits>>;
  introductions: Introduction[];
  requirements: RequirementRule[];
  season: Season;
}

export function selectEntries(
  entries: readonly ProgrammeEntry[],
  population: Population,
  diseaseId?: string,
): ProgrammeEntry[] {
  return entries.filter(
    (entry) => entry.population === population && (!diseaseId || coversDisease(entry, diseaseId)),
  );
}

export function coversDisease({ vaccine }: { vaccine: ProgrammeVaccine }, id: string): boolean {
  return vaccine.diseaseIds.includes(id);
}

/** `key` is a disease id, or the key of a part of a disease's programme. */
export function findIntroductionYear(
  introductions: readonly Introduction[],
  key: string,
): number | undefined {
  return introductions.find(({ diseaseId }) => diseaseId === key)?.year;
}

export function getSourceYear({ sources }: Programme): number {
  return Number(sources[0]?.date.slice(0, 4));
}

export function listDiseaseIds(entries: readonly ProgrammeEntry[]): string[] {
  return [...new Set(entries.flatMap((entry) => entry.vaccine.diseaseIds))];
}
