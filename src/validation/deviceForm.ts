import { connectionModeSchema, normalizeMacAddress } from '@unlatch/protocol';
import * as z from 'zod';
import { createDisplayNameSchema, rejectInput } from './fieldSchemas';

const macAddressFieldSchema = z
  .string()
  .trim()
  .transform((text, context) =>
    text === ''
      ? undefined
      : (normalizeMacAddress(text) ??
        rejectInput(context, 'macAddressInvalid')),
  );

const broadcastAddressFieldSchema = z.string().transform((text, context) => {
  // The decimal keypad has a comma instead of a period in many locales.
  const address = text.trim().replace(/\s*[.,]\s*/g, '.');
  if (address === '') {
    return undefined;
  }
  return (
    z.ipv4().safeParse(address).data ??
    rejectInput(context, 'broadcastAddressInvalid')
  );
});

export function createDeviceFormSchema(otherDeviceNames: string[]) {
  return z.object({
    name: createDisplayNameSchema(otherDeviceNames),
    mode: connectionModeSchema,
    directUnlock: z.boolean(),
    isDefault: z.boolean(),
    macAddress: macAddressFieldSchema,
    broadcastAddr: broadcastAddressFieldSchema,
  });
}

export type DeviceFormInput = z.input<
  ReturnType<typeof createDeviceFormSchema>
>;
export type DeviceFormValues = z.output<
  ReturnType<typeof createDeviceFormSchema>
>;
