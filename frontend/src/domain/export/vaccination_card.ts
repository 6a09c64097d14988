import { sortDiseaseIds } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import { type CalendarDate, compareDates } from '@/domain/dates/calendar_date';
import type { Dose, ProfileRecords, Skip, SkipReason } from '@/domain/records/record_types';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { hasHadDisease } from '@/domain/schedule/skips';

interface CardDate {
  date: CalendarDate;
  /** False if the schedule does not accept the dose for this disease. */
  isCounted: boolean;
}

export interface CardDiseaseGroup {
  diseaseIds: string[];
  dates: CardDate[];
  /** Doses that were reported as given, without a date. */
  reportedCount: number;
  hadDisease: boolean;
}

/** What a printed card shows. Notes, reactions and declined doses are private and left out. */
interface VaccinationCard {
  /** Diseases with the same history, as a combination vaccine gives them, share a group. */
  diseaseGroups: CardDiseaseGroup[];
  /** Oldest first. */
  doses: Dose[];
}

export function buildVaccinationCard(
  records: ProfileRecords,
  schedule: Schedule,
  catalogue: Catalogue,
): VaccinationCard {
  const doses = [...records.doses].sort((first, second) =>
    compareDates(first.dateGiven, second.dateGiven),
  );
  const diseaseIds = new Set([
    ...doses.flatMap((dose) => dose.diseaseIds),
    ...records.skips.map((skip) => skip.diseaseId),
  ]);
  const groupsByHistory = new Map<string, CardDiseaseGroup>();

  for (const diseaseId of sortDiseaseIds(catalogue, [...diseaseIds])) {
    const summary = schedule.diseases.find((disease) => disease.diseaseId === diseaseId);
    const history = {
      dates: listDates(diseaseId, doses, schedule),
      reportedCount:
        summary?.reportedDoseCount ?? countSkips(records.skips, diseaseId, 'given_date_unknown'),
      hadDisease: hasHadDisease(records.skips, diseaseId),
    };
    if (history.dates.length === 0 && history.reportedCount === 0 && !history.hadDisease) continue;
    const key = JSON.stringify(history);
    groupsByHistory.set(key, {
      ...history,
      diseaseIds: [...(groupsByHistory.get(key)?.diseaseIds ?? []), diseaseId],
    });
  }
  return { diseaseGroups: [...groupsByHistory.values()], doses };
}

function countSkips(skips: readonly Skip[], diseaseId: string, reason: SkipReason): number {
  return skips.filter((skip) => skip.diseaseId === diseaseId && skip.reason === reason).length;
}

function listDates(diseaseId: string, doses: readonly Dose[], schedule: Schedule): CardDate[] {
  return doses
    .filter(({ diseaseIds }) => diseaseIds.includes(diseaseId))
    .map(({ id, dateGiven }) => {
      const evaluations = schedule.doseEvaluations.get(id)?.diseases ?? [];
      const outcome = evaluations.find((evaluation) => evaluation.diseaseId === diseaseId)?.outcome;
      return { date: dateGiven, isCounted: outcome !== 'invalid' };
    });
}
