import { defineScheduleTests } from './support/scheduleInvariants';

defineScheduleTests({
  mode: 'cloud',
  hasLocalNetwork: false,
  scheduleCount: 4_000,
  seed: 2,
});
