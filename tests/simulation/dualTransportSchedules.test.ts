import { defineScheduleTests } from './support/scheduleInvariants';

defineScheduleTests({
  mode: 'cloud',
  hasLocalNetwork: true,
  scheduleCount: 2_000,
  seed: 3,
});
