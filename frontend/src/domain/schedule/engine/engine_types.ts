import type { Vaccine } from '@/domain/catalogue/catalogue_model';
import type { DayNumber } from '@/domain/dates/calendar_date';
import type { Skip } from '@/domain/records/record_types';

import type { ScheduleRule, Series, Source } from '../rule_model';
import type { DoseOutcome, DoseProblem, DueReason, TripDeadline } from '../schedule_types';

/** A series built from a certificate has no source, and no vaccine id if the vaccine is custom. */
export type TrackSeries = Omit<Series, 'vaccineId' | 'sourceId'> & {
  vaccineId: string | null;
  sourceId: string | null;
  deadlines?: readonly TripDeadline[];
};

export interface LiveGroup {
  id: string;
  /** True if the grace period applies between two doses of this group. */
  hasGrace: boolean;
}

/** A logged dose with the catalogue facts that rules match against. */
export interface HistoryDose {
  /** Null for a reported or skipped dose, whose day is an estimate. */
  id: string | null;
  vaccineId: string | null;
  diseaseIds: readonly string[];
  enteredDoseNumber: number;
  day: DayNumber;
  validUntilDay: DayNumber | null;
  cvxCodes: readonly string[];
  valences: readonly string[];
  isOral: boolean;
  /** True for a dose at birth that precedes the primary series. */
  isDoseZero: boolean;
  /** Null unless the vaccine must be spaced from other live vaccines. */
  liveGroup: LiveGroup | null;
}

/** The facts about one person or pet that every track shares. */
export interface Subject {
  birthDay: DayNumber;
  today: DayNumber;
  /** Oldest first. */
  doses: readonly HistoryDose[];
  liveDoses: readonly HistoryDose[];
  findVaccine(vaccineId: string | null): Vaccine | undefined;
  needsLiveSpacing(vaccineId: string | null): boolean;
}

export type TrackKind = 'routine' | 'pregnancy' | 'travel';

/** The alternative series for one disease, of which one is selected. */
export interface Track {
  kind: TrackKind;
  diseaseId: string;
  /** Null for the disease's main track. */
  occurrence: string | null;
  series: readonly TrackSeries[];
  sources: readonly Source[];
  subject: Subject;
  /** Ages count from this day: the birth, or the start of a pregnancy. */
  originDay: DayNumber;
  /** The first day on which no dose is given any more. */
  endDay: DayNumber;
  /** The doses against this disease, oldest first. */
  doses: readonly HistoryDose[];
  /** The skip records of this disease. */
  skips: readonly Skip[];
  /** The year in which the season under assessment starts; null without a season. */
  seasonYear: number | null;
}

export interface EvaluatedDose {
  dose: HistoryDose;
  ruleIndex: number;
  outcome: DoseOutcome;
  /** Also set on a valid dose that needed the grace period. */
  problem: DoseProblem | null;
  /** False for a dose from which the next interval does not count. */
  startsInterval: boolean;
  /** The record behind a reported or skipped dose. */
  skip: Skip | null;
}

/** How far the doses have advanced one series. */
export interface SeriesProgress {
  track: Track;
  series: TrackSeries;
  /** The first rule that is not yet satisfied. */
  ruleIndex: number;
  history: readonly EvaluatedDose[];
}

export interface DoseDates {
  earliestDay: DayNumber;
  dueDay: DayNumber;
  pastDueDay: DayNumber | null;
  /** The first day on which the dose is no longer given; Infinity without a limit. */
  endDay: DayNumber;
  dueReason: DueReason;
}

export interface DoseForecast extends DoseDates {
  status: 'open';
  rule: ScheduleRule;
  ruleIndex: number;
}

export type Forecast = DoseForecast | { status: 'complete' | 'aged_out' };

/** A dose that is open or skipped. */
export interface PlannedDose {
  /** The series before this dose. */
  progress: SeriesProgress;
  forecast: DoseForecast;
  skip: Skip | null;
  /** The day on which the dose is expected: usually its due date, or today if that has passed. */
  plannedDay: DayNumber;
  vaccineId: string | null;
  isProjected: boolean;
  /** True if a combination that another disease needs gives this dose before its due date. */
  isCovered: boolean;
}

export interface TrackProjection {
  track: Track;
  /** The selected series after the given doses; undefined if no series applies. */
  progress: SeriesProgress | undefined;
  plannedDoses: PlannedDose[];
  /** True if the open doses follow a late-start series, or a series shortened by a late start. */
  isCatchUp: boolean;
  /** True if the series ends, by age, before its last dose. */
  isAgedOut: boolean;
}
