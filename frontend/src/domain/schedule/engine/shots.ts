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
const PERTUSSIS_VALENCES = ['pertussis_acellular', 'pertussis_whole_cell'];
const DTAP_VACCINE_ID = 'generic_dtap';
/** Also the id prefix of every whole-cell combination, not all of which list that valence. */
const DTWP_VACCINE_ID = 'generic_dtwp';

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
  // An acellular combination narrows to DTaP where a whole-cell one narrows to DTwP.
  if (scheduledIds.includes(DTWP_VACCINE_ID)) scheduledIds.push(DTAP_VACCINE_ID);
  return [...new Set([...scheduledIds, ...STANDALONE_VACCINE_IDS])].filter(
    (vaccineId) => vaccineId !== PLAIN_TETANUS_VACCINE_ID,
  );
}

/**
 * The diphtheria strength must match, so that a 6-in-1 never narrows to Tdap, nor Tdap-IPV to DTaP.
 * Acellular pertussis can replace the more reactogenic whole-cell vaccine, but not the reverse.
 */
function isPartOf(part: Vaccine, combination: Vaccine): boolean {
  const isReduced = ({ valences }: Vaccine): boolean => valences.includes('diphtheria_reduced');
  const isWholeCell = ({ id }: Vaccine): boolean => id.startsWith(DTWP_VACCINE_ID);
  return (
    part.diseaseIds.every((diseaseId) => combination.diseaseIds.includes(diseaseId)) &&
    (!part.diseaseIds.includes('pertussis') || isReduced(part) === isReduced(combination)) &&
    (!isWholeCell(part) || isWholeCell(combination)) &&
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

/** True if the shot covers surplus diseases even with the narrowest available vaccine. */
function hasUnavoidableSurplus(context: VaccineContext, shot: Shot): boolean {
  const vaccineId = getNarrowVaccineId(context, shot.vaccineId, listShotDiseaseIds(shot));
  return !!findWiderVaccine(context.catalogue, vaccineId, shot.doses.length);
}

/** Moves to the shot of `vaccine` every dose that it covers and whose series accepts it. */
function transferDoses(shots: readonly Shot[], vaccine: Vaccine): Shot[] {
  const isTransferable = ({ progress }: PlannedDose): boolean =>
    vaccine.diseaseIds.includes(progress.track.diseaseId) &&
    isDoseOfSeries(progress.series, vaccine);
  const mergedShots: Shot[] = [];
  for (const { vaccineId, doses } of shots) {
    for (const dose of doses) {
      addToShots(mergedShots, isTransferable(dose) ? vaccine.id : vaccineId, dose);
    }
  }
  return mergedShots;
}

/**
 * A combination that cannot narrow to its own doses takes the visit's other doses that it covers,
 * the widest first. Each shot then gets the narrowest vaccine for its doses.
 */
export function selectVaccines(context: VaccineContext, scheduledShots: Shot[]): Shot[] {
  const combinations = scheduledShots
    .flatMap(
      ({ vaccineId, doses }) => findWiderVaccine(context.catalogue, vaccineId, doses.length) ?? [],
    )
    .sort((first, second) => second.diseaseIds.length - first.diseaseIds.length);
  if (combinations.length === 0) return scheduledShots;

  let shots = scheduledShots;
  for (const combination of combinations) {
    const shot = shots.find(({ vaccineId }) => vaccineId === combination.id);
    if (shot && hasUnavoidableSurplus(context, shot)) shots = transferDoses(shots, combination);
  }
  return narrowShots(context, shots);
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
