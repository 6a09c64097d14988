import type { CalendarDate, DayNumber } from '@/domain/dates/calendar_date';
import type { Duration } from '@/domain/dates/duration';
import type { Skip } from '@/domain/records/record_types';

import type { InformationRule, RequirementRule, Series, Source } from './rule_model';

export type ItemStatus = 'overdue' | 'due' | 'upcoming' | 'completed' | 'skipped';
export type ItemCategory = 'required' | 'recommended' | 'catch_up' | 'travel';
export type AskDoctorReason = 'pregnancy' | 'weakened_immunity';

/** The limit that sets an item's due date. */
export type DueReason =
  /** `duration` is the age; `P0D` means at birth. */
  | { code: 'age'; duration: Duration }
  /** `duration` is the time since an earlier dose. */
  | { code: 'interval' | 'minimum_interval' | 'booster'; duration: Duration }
  /** `duration` is the time since the start of the pregnancy. */
  | { code: 'pregnancy'; duration: Duration }
  /** `unspacedWindow` applies if the live dose that this one waits for is late and stays unlogged. */
  | { code: 'live_vaccine'; unspacedWindow?: { dueDay: DayNumber; overdueDay: DayNumber } }
  | { code: 'season' | 'certificate' | 'travel' };

export type DoseProblem =
  | {
      /** `live_vaccine` is the interval after another live vaccine. */
      code: 'too_young' | 'too_soon' | 'live_vaccine';
      /** Days since birth for `too_young`, otherwise since the earlier dose. */
      dayCount: number;
      minimumDayCount: number;
    }
  | { code: 'same_day' | 'vaccine_not_allowed' };

export type DoseWarning = DoseProblem & {
  diseaseIds: string[];
  /** False if the dose does not count; true within the grace period. */
  isCounted: boolean;
  /** True if the schedule asks for the dose again. */
  needsRepeat: boolean;
};

export interface Requirement extends Pick<RequirementRule, 'kind' | 'authority'> {
  source: Source;
}

/** The fields that an item and a row share. */
interface ScheduleEntry {
  /** Unique in a profile's schedule, and unchanged while the dose stays open. */
  key: string;
  /** The logged vaccine of a given dose (null if custom), otherwise the generic one to give. */
  vaccineId: string | null;
  /** 0 for a dose zero. A seasonal or pregnancy dose counts within its occurrence. */
  doseNumber: number;
  /**
   * The "m" of "dose n of m": the primary doses and the boosters due before two years of age. Null
   * for any other dose, in a lapsed series, and for a single dose that a booster follows.
   */
  doseCount: number | null;
  isBooster: boolean;
  isSeasonal: boolean;
  isPregnancy: boolean;
  status: ItemStatus;
  category: ItemCategory;
  /** Can accompany the category `catch_up` too. */
  requirement: Requirement | null;
  dueDate: CalendarDate;
  windowEnd: CalendarDate | null;
  /** The first day on which the status is `overdue`. */
  overdueDate: CalendarDate;
  earliestDate: CalendarDate;
  lastAllowedDate: CalendarDate | null;
  dueReason: DueReason;
  /** Null for an item that comes from a certificate's expiry date alone. */
  source: Source | null;
  /** True if the date assumes that an earlier dose, not yet given, is given on time. */
  isProjected: boolean;
  /**
   * True if the dose was due years ago, so that it is more likely unrecorded than late, and for the
   * doses projected from such a dose.
   */
  isNoRecord: boolean;
  /** Set on a live vaccine that must not be given without medical advice. */
  askDoctorReason: AskDoctorReason | null;
  /** An earlier dose against the same disease that caused a severe reaction. */
  severeReactionDoseId: string | null;
  /** Set when this dose repeats one that did not count. */
  repeatReason: DoseProblem | null;
  doseId: string | null;
  dateGiven: CalendarDate | null;
  /** True for a completed dose that was reported as given without a date. */
  isReported: boolean;
  warning: DoseWarning | null;
}

/** What a skip record refers to. */
export interface SkipTarget {
  diseaseId: string;
  /** A birth dose is 0 and is not counted, so that the other numbers do not depend on it. */
  doseNumber: number;
  /** The parallel track, season, pregnancy or trip; null in the main series. */
  occurrence: string | null;
}

/** One dose of one series against one disease. */
export interface ScheduleItem extends ScheduleEntry {
  diseaseId: string;
  skipTarget: SkipTarget;
  /** The record behind a skipped or reported item. */
  skip: Skip | null;
  /** The future day from which age or the season's end drops or replaces the series' next dose. */
  supersededDate: CalendarDate | null;
  /** The date of the visit at which an open dose is expected; today if it is due or overdue. */
  plannedDate: CalendarDate | null;
  /** True if a combination that another disease needs gives this dose early. It joins that row. */
  isCovered: boolean;
}

/** The items that are given as one vaccine. */
export interface ScheduleRow extends ScheduleEntry {
  diseaseIds: string[];
  items: ScheduleItem[];
}

export interface ScheduleCounts {
  overdue: number;
  /** Due now or within 30 days. */
  dueSoon: number;
  /** Completed vaccine doses. Antibodies are counted apart. */
  completed: number;
  completedAntibodies: number;
}

export interface InformationItem {
  key: string;
  diseaseIds: string[];
  vaccineId: string;
  reason: InformationRule['reason'] | 'sex_unknown' | 'birth_country_unknown';
  source: Source | null;
}

/** `extra`: no rule asks for the dose. */
export type DoseOutcome = 'valid' | 'invalid' | 'extra';

export interface DiseaseEvaluation {
  diseaseId: string;
  outcome: DoseOutcome;
  /** The dose's position among the doses that count for this disease. */
  doseNumber: number;
}

export interface DoseEvaluation {
  diseases: DiseaseEvaluation[];
  /** The most serious warning among the dose's diseases. */
  warning: DoseWarning | null;
}

export type DiseaseStatus =
  | 'overdue'
  | 'due'
  /** Has a dose, and the next one is not yet due. */
  | 'up_to_date'
  | 'not_started'
  | 'complete'
  | 'immune'
  | 'skipped'
  /** Has a dose, but the schedule does not, or no longer, cover the disease. */
  | 'not_scheduled';

export interface DiseaseSummary {
  diseaseId: string;
  status: DiseaseStatus;
  /** Every logged dose against the disease, oldest first. */
  doseIds: string[];
  reportedDoseCount: number;
  lastDoseDate: CalendarDate | null;
  nextItem: ScheduleItem | null;
  items: ScheduleItem[];
}

export interface ScheduleQuestion {
  code: 'birth_country';
  /** Birth in this country is evidence of immunity against `diseaseIds`. */
  countryCode: string;
  diseaseIds: string[];
}

export interface Schedule {
  items: ScheduleItem[];
  /** Sorted by the date given, or else the due date. */
  rows: ScheduleRow[];
  counts: ScheduleCounts;
  information: InformationItem[];
  /** The diseases that have an item, a dose or presumed immunity, in display order. */
  diseases: DiseaseSummary[];
  /** By dose id. */
  doseEvaluations: Map<string, DoseEvaluation>;
  questions: ScheduleQuestion[];
  /** True if the country has no national schedule and the international one is in use. */
  isFallback: boolean;
  source: Source | null;
}

/** `doseCount` further doses by `lastDay` keep a traveller on time. */
export interface TripDeadline {
  doseCount: number;
  /** Set if one dose completes the trip's series. A dose before this day is too young to count. */
  firstDay?: DayNumber;
  lastDay: DayNumber;
}

/** A series for a trip. Those of one disease and `tripId` are alternatives. */
export interface TravelSeries {
  tripId: string;
  series: Series;
  source: Source;
  deadlines?: readonly TripDeadline[];
}
