import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue, Vaccine } from '@/domain/catalogue/catalogue_model';
import type { DayNumber } from '@/domain/dates/calendar_date';

import type { CountrySchedule } from '../rule_model';
import type { PlannedDose, TrackProjection } from './engine_types';
import { isDoseOfSeries } from './rule_limits';

/** Available on their own even where the schedule uses only combinations. */
const STANDALONE_VACCINE_IDS = [
  'generic_hepb',
  'generic_hib',
  'generic_ipv',
  'generic_menc',
  'generic_mmr',
  'generic_td',
  'generic_varicella',
];

/** Td has replaced it, so it is given only where a rule names it. */
const PLAIN_TETANUS_VACCINE_ID = 'generic_tt';
/** Either continues a series that the other started. */
const PERTUSSIS_VALENCES = ['pertussis_acellular', 'pertussis_whole_cell'];

export interface VaccineContext {
  rules: CountrySchedule;
  catalogue: Catalogue;
}

/** The open doses that one vaccine gives at one visit. */
export interface Shot {
  vaccineId: string | null;
  doses: [PlannedDose, ...PlannedDose[]];
}

export interface Visit {
  day: DayNumber;
  shots: Shot[];
}

/** Finds the vaccine if it covers more than `diseaseCount` diseases. */
export function findWiderVaccine(
  catalogue: Catalogue,
  vaccineId: string | null,
  diseaseCount: number,
): Vaccine | undefined {
  const vaccine = findVaccine(catalogue, vaccineId);
  return vaccine && vaccine.diseaseIds.length > diseaseCount ? vaccine : undefined;
}

function listShotDiseaseIds({ doses }: Shot): string[] {
  return doses.map(({ progress }) => progress.track.diseaseId);
}

function listAvailableVaccineIds({ series }: CountrySchedule, diseaseId: string): string[] {
  const scheduledIds = series
    .filter(({ diseaseIds }) => diseaseIds.includes(diseaseId))
    .flatMap(({ vaccineId, lateVaccine, rules }) => [
      vaccineId,
      lateVaccine?.vaccineId ?? vaccineId,
      ...rules.flatMap((rule) => rule.vaccineId ?? []),
    ]);
  return [...new Set([...scheduledIds, ...STANDALONE_VACCINE_IDS])].filter(
    (vaccineId) => vaccineId !== PLAIN_TETANUS_VACCINE_ID,
  );
}

/** The diphtheria strength must match, so that a 6-in-1 never narrows to Tdap, nor Tdap-IPV to DTaP. */
function isPartOf(part: Vaccine, combination: Vaccine): boolean {
  const isReduced = ({ valences }: Vaccine): boolean => valences.includes('diphtheria_reduced');
  return (
    part.diseaseIds.every((diseaseId) => combination.diseaseIds.includes(diseaseId)) &&
    (!part.diseaseIds.includes('pertussis') || isReduced(part) === isReduced(combination)) &&
    part.valences.every(
      (valence) => combination.valences.includes(valence) || PERTUSSIS_VALENCES.includes(valence),
    )
  );
}

/** The smallest available part of the vaccine that covers `diseaseIds`: MMR instead of MMRV. */
export function getNarrowVaccineId(
  { rules, catalogue }: VaccineContext,
  vaccineId: string | null,
  diseaseIds: readonly string[],
): string | null {
  const combination = findWiderVaccine(catalogue, vaccineId, diseaseIds.length);
  if (!combination) return vaccineId;
  const [narrowest] = listAvailableVaccineIds(rules, diseaseIds[0] ?? '')
    .flatMap((candidateId) => findVaccine(catalogue, candidateId) ?? [])
    .filter(
      (candidate) =>
        candidate.diseaseIds.length < combination.diseaseIds.length &&
        isPartOf(candidate, combination) &&
        diseaseIds.every((diseaseId) => candidate.diseaseIds.includes(diseaseId)),
    )
    .sort((first, second) => first.diseaseIds.length - second.diseaseIds.length);
  return narrowest?.id ?? vaccineId;
}

function addToShots(shots: Shot[], vaccineId: string | null, dose: PlannedDose): void {
  const shot = shots.find((candidate) => candidate.vaccineId === vaccineId);
  if (shot) shot.doses.push(dose);
  else shots.push({ vaccineId, doses: [dose] });
}

function narrowShots(context: VaccineContext, shots: readonly Shot[]): Shot[] {
  const narrowedShots: Shot[] = [];
  for (const shot of shots) {
    const vaccineId = getNarrowVaccineId(context, shot.vaccineId, listShotDiseaseIds(shot));
    for (const dose of shot.doses) addToShots(narrowedShots, vaccineId, dose);
  }
  return narrowedShots;
}

/** The diseases that the shot's vaccine covers besides those of its doses. */
export function listSurplusDiseaseIds(catalogue: Catalogue, shot: Shot): string[] {
  const combination = findWiderVaccine(catalogue, shot.vaccineId, shot.doses.length);
  if (!combination) return [];
  const diseaseIds = listShotDiseaseIds(shot);
  return combination.diseaseIds.filter((diseaseId) => !diseaseIds.includes(diseaseId));
}

/** Moves to `shot` the doses against its surplus diseases whose series accepts its vaccine. */
function transferDoses(
  context: VaccineContext,
  shots: Shot[],
  shot: Shot,
  vaccine: Vaccine,
): Shot[] {
  const surplusIds = listSurplusDiseaseIds(context.catalogue, shot);
  const isTransferable = ({ progress }: PlannedDose): boolean =>
    surplusIds.includes(progress.track.diseaseId) && isDoseOfSeries(progress.series, vaccine);
  if (!shots.some(({ doses }) => doses.some(isTransferable))) return shots;

  const mergedShots: Shot[] = [];
  for (const { vaccineId, doses } of shots) {
    for (const dose of doses) {
      addToShots(mergedShots, isTransferable(dose) ? vaccine.id : vaccineId, dose);
    }
  }
  return narrowShots(context, mergedShots);
}

/**
 * Gives each shot the narrowest vaccine for its doses. A combination that still has surplus
 * diseases takes the visit's other doses against them, the widest first.
 */
export function selectVaccines(context: VaccineContext, scheduledShots: Shot[]): Shot[] {
  const findCombination = ({ vaccineId, doses }: Shot): Vaccine | undefined =>
    findWiderVaccine(context.catalogue, vaccineId, doses.length);
  if (!scheduledShots.some(findCombination)) return scheduledShots;

  let shots = narrowShots(context, scheduledShots);
  const combinations = shots
    .flatMap((shot) => findCombination(shot) ?? [])
    .sort((first, second) => second.diseaseIds.length - first.diseaseIds.length);
  for (const combination of combinations) {
    const shot = shots.find(({ vaccineId }) => vaccineId === combination.id);
    if (shot) shots = transferDoses(context, shots, shot, combination);
  }
  return shots;
}

/** Groups the open doses by day, in ascending order, and by the vaccine that their rule names. */
export function listVisits(projections: readonly TrackProjection[]): Visit[] {
  const visitsByDay = new Map<DayNumber, Visit>();
  for (const { plannedDoses } of projections) {
    for (const dose of plannedDoses) {
      if (dose.skip) continue;
      const day = dose.plannedDay;
      const visit = visitsByDay.get(day);
      if (visit) addToShots(visit.shots, dose.vaccineId, dose);
      else visitsByDay.set(day, { day, shots: [{ vaccineId: dose.vaccineId, doses: [dose] }] });
    }
  }
  return [...visitsByDay.values()].sort((first, second) => first.day - second.day);
}

export function replaceVaccines(
  projections: TrackProjection[],
  vaccineIds: ReadonlyMap<PlannedDose, string | null>,
): TrackProjection[] {
  if (vaccineIds.size === 0) return projections;
  return projections.map((projection) => {
    if (!projection.plannedDoses.some((dose) => vaccineIds.has(dose))) return projection;
    const plannedDoses = projection.plannedDoses.map((dose) => {
      const vaccineId = vaccineIds.get(dose);
      return vaccineId === undefined ? dose : { ...dose, vaccineId };
    });
    return { ...projection, plannedDoses };
  });
}
