import { writeFile } from 'node:fs/promises';
import type { ScratchSystem } from './scratchSystem';

/** The values of linux/input-event-codes.h. */
const KEY_CODES = {
  leftCtrl: 29,
  leftAlt: 56,
  rightCtrl: 97,
  rightAlt: 100,
  a: 30,
};
const EV_KEY = 1;

/** A FIFO stands in for the device, because a uinput device would belong to the host. */
const KEYBOARD_PATH = '/dev/input/event0';

export type KeyEvent = [key: keyof typeof KEY_CODES, action: 'down' | 'up'];

/** Encodes a 64-bit `struct input_event`: a 16-byte time, then type, code and value. */
function encodeKeyEvent([key, action]: KeyEvent): Buffer {
  const event = Buffer.alloc(24);
  event.writeUInt16LE(EV_KEY, 16);
  event.writeUInt16LE(KEY_CODES[key], 18);
  event.writeInt32LE(action === 'down' ? 1 : 0, 20);
  return event;
}

export async function addKeyboard(computer: ScratchSystem): Promise<void> {
  await computer.runScript(`mkdir /dev/input && mkfifo ${KEYBOARD_PATH}`);
}

/** Resolves after a reader has opened the keyboard. */
export async function sendKeyEvents(
  computer: ScratchSystem,
  events: KeyEvent[],
): Promise<void> {
  await writeFile(
    computer.getHostPath('/tmp/key-events'),
    events.map(encodeKeyEvent),
  );
  await computer.runScript(`cat /tmp/key-events > ${KEYBOARD_PATH}`);
}
