import { getNextStatus } from '../requestStateMachine';

const PHASES = ['waiting', 'authenticating', 'sending'];
const FINAL_STATES = ['approved', 'denied', 'expired', 'cancelled', 'failed'];

test.each([
  ['waiting', 'approvalStarted', 'authenticating'],
  ['authenticating', 'approvalInterrupted', 'waiting'],
  ['authenticating', 'biometricsPassed', 'sending'],
])('in phase %s, %s leads to phase %s', (phase, type, expectedPhase) => {
  expect(getNextStatus({ state: 'pending', phase }, { type })).toEqual({
    state: 'pending',
    phase: expectedPhase,
  });
});

test.each([
  ['sending', 'replyAcknowledged', 'approved'],
  ['waiting', 'denied', 'denied'],
  ['waiting', 'deadlinePassed', 'expired'],
  ['sending', 'deadlinePassed', 'failed'],
  ['authenticating', 'denied', 'denied'],
  ...PHASES.flatMap(phase =>
    ['expired', 'cancelled', 'failed'].map(type => [phase, type, type]),
  ),
])('in phase %s, %s ends the request as %s', (phase, type, expectedState) => {
  expect(getNextStatus({ state: 'pending', phase }, { type }).state).toBe(
    expectedState,
  );
});

test.each([
  ['waiting', 'biometricsPassed'],
  ['waiting', 'replyAcknowledged'],
  ['authenticating', 'approvalStarted'],
  ['authenticating', 'replyAcknowledged'],
  ['sending', 'approvalStarted'],
  ['sending', 'denied'],
])('in phase %s, %s is refused', (phase, type) => {
  expect(getNextStatus({ state: 'pending', phase }, { type })).toBeNull();
});

test.each(FINAL_STATES)('a request that is %s cannot be acted on', state => {
  const eventTypes = [
    'approvalStarted',
    'approvalInterrupted',
    'biometricsPassed',
    'denied',
    'cancelled',
    'expired',
    'failed',
  ];
  const statuses = PHASES.flatMap(phase =>
    eventTypes.map(type => getNextStatus({ state, phase }, { type })),
  );

  expect(statuses.filter(status => status !== null)).toEqual([]);
});

test('a late ack approves a request that failed after its reply was sent', () => {
  expect(
    getNextStatus(
      { state: 'failed', phase: 'sending', failure: 'unconfirmed' },
      { type: 'replyAcknowledged' },
    ),
  ).toEqual({ state: 'approved', phase: 'sending' });
});
