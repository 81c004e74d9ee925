import * as z from 'zod';

const nativeErrorSchema = z.object({ code: z.string() });

/** Returns the `code` of a native module's rejection, or '' for any other error. */
export function getNativeErrorCode(error: unknown): string {
  return nativeErrorSchema.safeParse(error).data?.code ?? '';
}
