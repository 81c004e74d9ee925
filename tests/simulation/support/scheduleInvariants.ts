import fc from 'fast-check';
import {
  createPairedTemplate,
  runSchedule,
  scheduleArbitrary,
} from './schedule';

const SCHEDULES_TIMEOUT_MS = 20 * 60 * 1000;

function listOutcomes({ trace }) {
  return trace.filter(({ source }) => source === 'computer');
}

/** Returns the events of the unlocking phone before the unlock, or null if the computer stayed locked. */
function listEventsBeforeUnlock({ trace }) {
  const unlockIndex = trace.findIndex(
    ({ source, event }) => source === 'computer' && event === 'approved',
  );
  if (unlockIndex === -1) {
    return null;
  }
  const { phoneIndex } = trace[unlockIndex];
  return trace
    .slice(0, unlockIndex)
    .filter(({ source }) => source === phoneIndex)
    .map(({ event }) => event);
}

/** Runs `scheduleCount` seeded schedules once, and defines one test for each invariant. */
export function defineScheduleTests({
  mode,
  hasLocalNetwork,
  scheduleCount,
  seed,
}) {
  const runs = [];

  beforeAll(async () => {
    const template = await createPairedTemplate(mode);
    for (const schedule of fc.sample(scheduleArbitrary, {
      seed,
      numRuns: scheduleCount,
      unbiased: true,
    })) {
      runs.push({
        schedule,
        ...(await runSchedule(template, hasLocalNetwork, schedule)),
      });
    }
  }, SCHEDULES_TIMEOUT_MS);

  test('no unlock happens without a biometric pass on the unlocking phone', () => {
    expect(
      runs.find(
        run => listEventsBeforeUnlock(run)?.includes('granted') === false,
      ),
    ).toBeUndefined();
  });

  test('each request ends exactly once on the computer', () => {
    expect(runs.find(run => listOutcomes(run).length !== 1)).toBeUndefined();
  });

  test.each(['failed', 'denied', 'expired', 'cancelled'])(
    'no unlock happens after the unlocking phone has shown %s',
    state => {
      expect(
        runs.find(run => listEventsBeforeUnlock(run)?.includes(state)),
      ).toBeUndefined();
    },
  );

  test('a phone shows approved only if its reply unlocked the computer', () => {
    const hasFalseApproval = run => {
      const [outcome] = listOutcomes(run);
      return run.histories.some(
        ([request], phoneIndex) =>
          request?.state === 'approved' &&
          (outcome.event !== 'approved' || outcome.phoneIndex !== phoneIndex),
      );
    };

    expect(runs.find(hasFalseApproval)).toBeUndefined();
  });

  test('no request stays pending on a phone', () => {
    expect(
      runs.find(run =>
        run.histories.flat().some(({ state }) => state === 'pending'),
      ),
    ).toBeUndefined();
  });

  test('a request has at most one history row on each phone', () => {
    expect(
      runs.find(run => run.histories.some(history => history.length > 1)),
    ).toBeUndefined();
  });

  test.each(['approved', 'denied', 'expired', 'cancelled', 'unconfirmed'])(
    'the schedules include requests that end as %s',
    result => {
      const requests = runs.flatMap(run => run.histories.flat());

      expect(
        requests.filter(({ state, failure }) => (failure ?? state) === result)
          .length,
      ).toBeGreaterThan(10);
    },
  );
}
