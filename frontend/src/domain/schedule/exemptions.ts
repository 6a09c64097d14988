import { addDurationToDay } from '@/domain/dates/duration';
import type { Profile, ProfileRecords } from '@/domain/records/record_types';

import type { TrackProjection } from './engine/engine_types';
import { findOpenDose, withoutOpenDoses } from './engine/reconcile_tracks';
import { listValidDoses } from './engine/series_progress';
import type { CountrySchedule } from './rule_model';
import { findSource } from './rule_selection';
import type { InformationItem } from './schedule_types';

type Immunity = NonNullable<CountrySchedule['immunities']>[number];

interface ExemptedTrack {
  projection: TrackProjection;
  /** Replaces the open doses if the vaccine may still apply. */
  information?: Omit<InformationItem, 'key'>;
}

/** Finds the immunity by birth date that the profile has, or may have by its unknown birthplace. */
export function findCohortImmunity(
  rules: CountrySchedule,
  profile: Profile,
  diseaseId: string,
): Immunity | undefined {
  return rules.immunities?.find(
    ({ diseaseIds, bornBefore, birthCountry }) =>
      diseaseIds.includes(diseaseId) &&
      profile.birthDate < bornBefore &&
      (!birthCountry || (profile.birthCountry ?? birthCountry) === birthCountry),
  );
}

export function isImmunityConfirmed(immunity: Immunity, profile: Profile): boolean {
  return !immunity.birthCountry || profile.birthCountry !== null;
}

/** Removes the open doses of a track that the profile does not need, or may not need. */
export function applyExemptions(
  projection: TrackProjection,
  { profile }: ProfileRecords,
  rules: CountrySchedule,
): ExemptedTrack {
  const openDose = findOpenDose(projection);
  if (!openDose) return { projection };
  const { progress, vaccineId, plannedDay } = openDose;
  const { track, series } = progress;
  const withInformation = (reason: InformationItem['reason']): ExemptedTrack => {
    const source = findSource(track.sources, series.sourceId);
    const isRelevant = vaccineId !== null && plannedDay === track.subject.today;
    return {
      projection: withoutOpenDoses(projection),
      information: isRelevant
        ? { diseaseIds: [track.diseaseId], vaccineId, reason, source }
        : undefined,
    };
  };

  if (profile.diedOn !== null) return { projection: withoutOpenDoses(projection) };

  const infectionSkip = track.skips.find(({ reason }) => reason === 'had_disease');
  if (infectionSkip) {
    const { plannedDoses } = withoutOpenDoses(projection);
    const skippedDose = { ...openDose, skip: infectionSkip };
    return { projection: { ...projection, plannedDoses: [...plannedDoses, skippedDose] } };
  }

  const immunity = findCohortImmunity(rules, profile, track.diseaseId);
  if (immunity) {
    return isImmunityConfirmed(immunity, profile)
      ? { projection: withoutOpenDoses(projection) }
      : withInformation('birth_country_unknown');
  }

  const isOptional =
    series.informationFromAge !== undefined &&
    listValidDoses(progress).length === 0 &&
    plannedDay >= addDurationToDay(track.originDay, series.informationFromAge);
  return isOptional ? withInformation('individual_decision') : { projection };
}
