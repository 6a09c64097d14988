import fc from 'fast-check';

import { DAY_MS } from '@/domain/dates/time_units';
import type { RecordsByType } from '@/store/records';

import { EDITS } from './edits';
import { EVENTS, FAULTS, Simulation, type Step } from './simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 15);
const SEED = Number(process.env.SIMULATION_SEED ?? 20270110);
const TIMEOUT_PER_RUN_MS = 4000;
const DEVICE_COUNT = 3;
const MAX_CLOCK_SKEW_MS = 3 * DAY_MS;

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.constantFrom(...EDITS, ...EVENTS),
  fault: fc.option(fc.constantFrom(...FAULTS), { freq: 2 }),
  choice: fc.nat(1000),
});

const clockSkewsArbitrary = fc.array(
  fc.integer({ min: -MAX_CLOCK_SKEW_MS, max: MAX_CLOCK_SKEW_MS }),
  {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  },
);

function sortRecords({ profile, dose, skip, reaction }: RecordsByType) {
  const compareIds = (first: { id: string }, second: { id: string }) =>
    first.id.localeCompare(second.id);
  return {
    profile: profile.sort(compareIds),
    dose: dose.sort(compareIds),
    skip: skip.sort(compareIds),
    reaction: reaction.sort(compareIds),
  };
}

async function runSimulation(clockSkewsMs: number[], steps: Step[]): Promise<void> {
  const simulation = new Simulation();
  try {
    await simulation.setUp(clockSkewsMs);
    for (const step of steps) {
      await simulation.runStep(step);
    }
    const [ownerRecords, ...otherRecords] = (await simulation.converge()).map(sortRecords);

    otherRecords.forEach((records) => expect(records).toEqual(ownerRecords));
    expect(simulation.model.listViolations(ownerRecords!)).toEqual([]);
  } finally {
    simulation.stop();
  }
}

it(
  'converges on three faulty devices without losing a record',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' });

    await fc.assert(fc.asyncProperty(clockSkewsArbitrary, stepsArbitrary, runSimulation), {
      seed: SEED,
      numRuns: RUN_COUNT,
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
