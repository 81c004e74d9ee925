import { requestKindSchema } from '@unlatch/protocol';
import * as z from 'zod';
import type { DevCompanionState } from '../companion/devCompanionTypes';

export const APP_PAGE_PATH = '/app';
export const CONTROL_SOCKET_PATH = '/control';
export const TCP_BRIDGE_PATH = '/bridge/tcp';
export const UDP_BRIDGE_PATH = '/bridge/udp';

/** WebSocket close codes of the bridge. The close reason of a failure names its cause. */
export const BRIDGE_CLOSE_CODES = { success: 1000, failure: 4000 };

export const panelCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('raiseRequest'), kind: requestKindSchema }),
  z.object({ type: z.literal('setSshPassword'), host: z.string() }),
  z.object({
    type: z.enum([
      'startPairing',
      'confirmPairing',
      'rejectPairing',
      'unpairPhones',
      'pressCancelHotkey',
      'typePassword',
      'powerOff',
      'powerOn',
    ]),
  }),
]);

export type PanelCommand = z.infer<typeof panelCommandSchema>;

export interface ServerState {
  companionId: string;
  lanPort: number;
  cloudAddress: string;
  computer: DevCompanionState;
  lastMail: { to: string; code: string } | null;
}

export type ServerEvent =
  | { type: 'state'; state: ServerState }
  | { type: 'push'; token: string; reqId: string }
  | { type: 'commandError'; message: string };
