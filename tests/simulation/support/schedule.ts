import fc from 'fast-check';
import { approveRequest } from '../../../src/store/thunks/approvalThunks';
import { denyRequest } from '../../../src/store/thunks/denialThunks';
import { NO_FAULTS } from './simulatedNetwork';
import { Simulation } from './simulation';

const PHONE_COUNT = 2;
const MAX_EVENT_TIME_MS = 62_000;
const MAX_DELAY_MS = 25_000;
/** After this time a request that arrived last has expired too. */
const SCHEDULE_DURATION_MS = 60_000 + MAX_DELAY_MS + 60_000 + 1;

/** Concentrates times at the start, where actions race each other, and at the expiry. */
const eventTimeArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.integer({ min: 0, max: 100 }) },
  { weight: 3, arbitrary: fc.integer({ min: 0, max: MAX_EVENT_TIME_MS }) },
  { weight: 2, arbitrary: fc.integer({ min: 59_900, max: 60_100 }) },
);

/** Includes the staleness tolerance of 3 s and delays beyond the last retry. */
const delayArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.integer({ min: 0, max: 20 }) },
  { weight: 1, arbitrary: fc.integer({ min: 2_990, max: 3_010 }) },
  { weight: 2, arbitrary: fc.integer({ min: 0, max: MAX_DELAY_MS }) },
);

/** The copies of each successive message in one direction; the list repeats. */
const deliveriesArbitrary = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: fc.tuple(delayArbitrary) },
    { weight: 1, arbitrary: fc.array(delayArbitrary, { maxLength: 3 }) },
  ),
  { minLength: 1, maxLength: 8 },
);

const EVENT_HANDLERS = {
  approve: ({ phone }) =>
    phone.shownRequest && phone.dispatch(approveRequest(phone.shownRequest.id)),
  deny: ({ phone }) =>
    phone.shownRequest && phone.dispatch(denyRequest(phone.shownRequest.id)),
  cancel: ({ computer }) => computer.platform.events.emit('cancelHotkey'),
  reconnect: ({ phone }) => {
    phone.process.services.phone.setForeground(false);
    phone.process.services.phone.setForeground(true);
  },
  jumpClock: ({ computer }) => {
    computer.wallClockSkewMs -= 12 * 60 * 60 * 1000;
  },
};

const eventArbitrary = fc.record({
  type: fc.oneof(
    { weight: 1, arbitrary: fc.constant('approve') },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(EVENT_HANDLERS)) },
  ),
  timeMs: eventTimeArbitrary,
  phoneIndex: fc.nat(PHONE_COUNT - 1),
});

const promptArbitrary = fc.record({
  outcome: fc.constantFrom(
    'granted',
    'granted',
    'granted',
    'granted',
    'dismissed',
    'lockedOut',
  ),
  durationMs: fc.oneof(fc.nat(20), fc.nat(5_000)),
});

export const scheduleArbitrary = fc.record({
  events: fc.array(eventArbitrary, { minLength: 1, maxLength: 6 }),
  prompts: fc.array(promptArbitrary, { minLength: 1, maxLength: 3 }),
  toComputer: deliveriesArbitrary,
  toPhone: deliveriesArbitrary,
});

function createCycle(items) {
  let index = 0;
  return () => items[index++ % items.length];
}

/** Returns a stopped simulation whose stored state each schedule starts from. */
export async function createPairedTemplate(mode) {
  const template = new Simulation();
  const computer = template.addComputer();
  while (template.phones.length < PHONE_COUNT) {
    const phone = await template.addPhone();
    await phone.pairWithComputer(computer, mode);
  }
  await template.quitApps();
  return template;
}

function observePhone(phone, phoneIndex, clock, getNextPrompt, trace) {
  phone.keychain.promptOutcome = async () => {
    const { outcome, durationMs } = getNextPrompt();
    await new Promise(resolve => clock.startTimer(durationMs, resolve));
    trace.push({ source: phoneIndex, event: outcome });
    return outcome;
  };
  let lastState;
  phone.process.store.subscribe(() => {
    const state = phone.state.history[0]?.state;
    if (state !== lastState) {
      lastState = state;
      trace.push({ source: phoneIndex, event: state });
    }
  });
}

/**
 * Raises one request for two phones and runs `schedule`. The trace lists, in order, each
 * phone's prompt outcomes and request states, and the computer's outcome with the deciding phone.
 */
export async function runSchedule(template, hasLocalNetwork, schedule) {
  const simulation = new Simulation();
  const { clock, network, phones } = simulation;
  const { storedState } = template.computers[0];
  const pairings = storedState.pairings.map((pairing, phoneIndex) => ({
    ...pairing,
    phoneName: String(phoneIndex),
  }));
  const computer = simulation.addComputer({
    storedState: { ...storedState, pairings },
  });
  if (!hasLocalNetwork) {
    computer.leaveLocalNetwork();
  }

  const trace = [];
  computer.companion.dependencies.logger.logEvent = (eventName, fields) => {
    if (eventName === 'unlockEnded') {
      trace.push({
        source: 'computer',
        event: fields.outcome,
        phoneIndex: Number(fields.phoneName),
      });
    }
  };
  const getNextPrompt = createCycle(schedule.prompts);
  for (const [phoneIndex, sourcePhone] of template.phones.entries()) {
    observePhone(
      await simulation.addPhone(sourcePhone),
      phoneIndex,
      clock,
      getNextPrompt,
      trace,
    );
  }

  const deliveryCycles = {
    toComputer: createCycle(schedule.toComputer),
    toPhone: createCycle(schedule.toPhone),
  };
  network.faultPolicy = direction => deliveryCycles[direction]();
  for (const { type, timeMs, phoneIndex } of schedule.events) {
    clock.startTimer(timeMs, () =>
      EVENT_HANDLERS[type]({ computer, phone: phones[phoneIndex] }),
    );
  }
  computer.requestUnlock();
  await clock.advanceTime(MAX_EVENT_TIME_MS);
  network.faultPolicy = NO_FAULTS;
  await clock.advanceTime(SCHEDULE_DURATION_MS - MAX_EVENT_TIME_MS);

  const histories = phones.map(phone => phone.state.history);
  await simulation.quitApps();
  return { trace, histories };
}
