import type { Duration } from '@/domain/dates/duration';

import { SCHOOL_AGE } from './disease_limits';
import { getLongest, isShorter } from './durations';
import { coversDisease, type Programme, selectEntries } from './programme';

/** The vaccines of a tetanus course that starts at school age or later. */
export interface LateVaccines {
  /** School age, or the later age until which the infant vaccine is used for its pertussis. */
  fromAge: Duration;
  firstId: string;
  laterId: string;
  hasPertussis: boolean;
  hasPolio: boolean;
}

/** Td, with polio, and with pertussis in dose 1, where the country's later boosters have them. */
export function selectLateVaccines({ entries, limits }: Programme): LateVaccines {
  const boosterEntries = [
    ...selectEntries(entries, 'children', 'tetanus'),
    ...selectEntries(entries, 'adults', 'tetanus'),
  ].filter(({ timings }) =>
    timings.some((timing) => 'from' in timing && !isShorter(timing.from, SCHOOL_AGE)),
  );
  const hasPertussis = boosterEntries.some((entry) => coversDisease(entry, 'pertussis'));
  const hasPolio = boosterEntries.some((entry) => coversDisease(entry, 'polio'));
  const laterId = hasPolio ? 'generic_td_ipv' : 'generic_td';
  const pertussisId = hasPolio ? 'generic_tdap_ipv' : 'generic_tdap';
  const infantVaccineLimit = hasPertussis ? undefined : limits.get('pertussis')?.maxStartAge;
  return {
    fromAge: getLongest(SCHOOL_AGE, infantVaccineLimit ?? SCHOOL_AGE),
    firstId: hasPertussis ? pertussisId : laterId,
    laterId,
    hasPertussis,
    hasPolio,
  };
}
