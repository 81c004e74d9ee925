import { defineScheduleTests } from './support/scheduleInvariants';

defineScheduleTests({
  mode: 'wifi',
  hasLocalNetwork: true,
  scheduleCount: 4_000,
  seed: 1,
});
