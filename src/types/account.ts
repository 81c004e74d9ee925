import * as z from 'zod';

export const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  pushToken: z.string().optional(),
  /** The relay's clock minus the phone's. */
  serverTimeOffsetMs: z.number(),
  signedInAt: z.number(),
});

export type Account = z.infer<typeof accountSchema>;
