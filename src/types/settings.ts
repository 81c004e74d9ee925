import * as z from 'zod';

export const settingsSchema = z.object({
  crashReports: z.boolean(),
  defaultDeviceId: z.string().nullable(),
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'de']),
});

export const crashReportSchema = z.object({
  occurredAt: z.number(),
  appVersion: z.string(),
  description: z.string(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type CrashReport = z.infer<typeof crashReportSchema>;
