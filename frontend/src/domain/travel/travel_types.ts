import type { CalendarDate, DayNumber } from '@/domain/dates/calendar_date';
import type { Duration } from '@/domain/dates/duration';
import type { TravelPlan } from '@/domain/records/record_types';
import type { ScheduleRule, Source } from '@/domain/schedule/rule_model';
import type { AskDoctorReason } from '@/domain/schedule/schedule_types';

import type { AdviceCondition, PetRule, Regimen } from './travel_model';

/** From most to least important. */
export const TRAVEL_LEVELS = ['required', 'most_travellers', 'routine', 'some_travellers'] as const;

export type TravelLevel = (typeof TRAVEL_LEVELS)[number];

export type Trip = Pick<TravelPlan, 'countries' | 'departure' | 'conditions'>;

/** One destination's statement about one disease. */
export interface AdviceReason {
  countryCode: string;
  level: TravelLevel;
  condition: AdviceCondition | null;
  /** The earlier stop, or country of residence, because of which a certificate is required. */
  originCountry: string | null;
  source: Source;
}

/** What a trip asks for against one disease. A disease can have one goal for each purpose. */
export interface TravelGoal {
  diseaseKey: string;
  purpose: Regimen['purpose'];
  level: TravelLevel;
  /** Most important first. Empty for a routine vaccine. */
  reasons: AdviceReason[];
}

/** The doses, or waiting time, between the history and protection. */
export interface DosePlan {
  /** 0 if only a waiting time remains. */
  remainingDoseCount: number;
  /** The first day for the next step. */
  earliestDate: CalendarDate;
  /** The last day for the next step that leads to protection on departure. */
  lastStartDate: CalendarDate;
  /** The first day of protection if the next step is taken on `earliestDate`. */
  readyDate: CalendarDate;
}

export type Timing =
  | { status: 'can_complete' | 'too_late'; plan: DosePlan }
  | { status: 'ask_doctor'; plan: DosePlan; reason: AskDoctorReason }
  | { status: 'covered'; validUntil: CalendarDate | null; isLifelong: boolean; isImmune: boolean }
  /** A child's primary series is unfinished, and its next dose is due after departure. */
  | { status: 'in_progress'; nextDoseDate: CalendarDate }
  | { status: 'too_young'; minAge: Duration }
  /** Only a pet's item has these. */
  | { status: 'not_required' | 'unknown' };

/** The doses of a disease in the form that the schedule engine needs. */
export interface SeriesOutline {
  /** One rule for each dose on record against `diseaseId` that the engine will count. */
  listGivenRules(diseaseId: string): ScheduleRule[];
  remainingRules: ScheduleRule[];
  /** The first day on which the next dose is offered. A rule can count a dose at a lower age. */
  firstDay?: DayNumber;
  /** True if the next dose goes with a routine dose that is already due. */
  isDueAtOnce?: boolean;
  /** The days of the dated doses that count. */
  doseDays: DayNumber[];
}

interface PetEntry {
  countryCode: string;
  rules: PetRule[];
  /** True if the plan includes a rabies antibody test, of which the app keeps no record. */
  needsTitre: boolean;
  /** True if the last dose has no expiry date and the default validity is assumed. */
  isValidityAssumed: boolean;
}

/** One vaccine of one traveller. A pet has one item for each destination. */
export interface TravelItem {
  key: string;
  diseaseKey: string;
  diseaseIds: string[];
  vaccineId: string;
  level: TravelLevel;
  reasons: AdviceReason[];
  timing: Timing;
  /** The last day to start by any regimen. Null if no regimen is in time, or none sets the doses. */
  finalStartDate: CalendarDate | null;
  /** The days from the last dose to protection. */
  leadDays: number;
  /** The doses that count, reported ones included. */
  givenDoseCount: number;
  /** True if a dose against the disease is reported as given without a date. */
  hasReportedDose: boolean;
  /** True if the latest dose that counts is such a dose. */
  reliesOnReportedDose: boolean;
  /** Null if the national schedule or a pet entry rule sets the doses. */
  regimen: Regimen | null;
  scheduleSource: Source | null;
  /** Null if the trip adds no dose to the schedule. */
  outline: SeriesOutline | null;
  /** The entry of `Trip.conditions` that selects an item that depends on the trip. */
  optInKey: string | null;
  /** False for an item that depends on the trip and is not opted in to. */
  isSelected: boolean;
  /** The other injected live vaccines, which are given on the same day or 28 days apart. */
  spacedDiseaseKeys: string[];
  petEntry: PetEntry | null;
}

/** When a trip needs a dose. The national schedule can list it under its own, earlier dates. */
export interface TripWindow {
  /** Identifies the dose, the trip and its departure date. */
  key: string;
  dueDate: CalendarDate;
  overdueDate: CalendarDate;
  /** After `overdueDate` if a faster regimen takes over on that day. */
  finalOverdueDate: CalendarDate;
}
