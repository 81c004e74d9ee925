import * as z from 'zod';

const clockReadingSchema = z.object({
  epochMs: z.number(),
  monotonicMs: z.number(),
});

export const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum(['monthly', 'yearly', 'trial', 'none']),
  expiresAt: z.number().nullable(),
  checkedAt: z.number(),
  /** Time from `checkedAt` to `lastReading`. It only grows, whatever the wall clock does. */
  cacheAgeMs: z.number(),
  lastReading: clockReadingSchema,
});

export type ClockReading = z.infer<typeof clockReadingSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
