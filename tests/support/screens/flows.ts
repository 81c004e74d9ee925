import { fireEvent, screen } from '@testing-library/react-native';
import type { DevCompanion } from '../../../dev/companion/devCompanionTypes';
import type { TestServices } from '../testServices';
import { waitUntil } from '../waitUntil';
import { fillField, findButton, pressButton } from './controls';

export function openTab(name: 'Devices' | 'Activity' | 'Settings') {
  return pressButton(name);
}

/** A card's accessible name is `<name>, <status>, <mode>, <footnote>`. */
export function findDeviceCard(namePrefix = 'Workstation') {
  return findButton(new RegExp(`^${namePrefix}(,|$)`));
}

export function openDevice(name = 'Workstation') {
  return pressButton(new RegExp(`^${name},`));
}

/** Jest runs no gestures, so this takes the accessibility action that mirrors the swipe action. */
export async function runSwipeAction(label: 'Wake' | 'Unlock now') {
  const card = await findDeviceCard();
  const { name } = card.props.accessibilityActions.find(
    action => action.label === label,
  );
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

/** Opens Activity and returns each row as `<kind>, <outcome>, <computer>`, without its time. */
export async function readActivityRows(): Promise<string[]> {
  await openTab('Activity');
  return screen
    .queryAllByRole('listitem')
    .map(row => row.props['aria-label'].replace(/, [^,]*$/, ''));
}

/** Continues from the first step of pairing to the camera. */
export async function continueToScanner() {
  await pressButton('Continue');
  await pressButton('Scan the QR code');
}

export async function openScanner() {
  await pressButton('Pair a computer');
  await continueToScanner();
}

export async function scanQrCode({ camera }: TestServices, text: string) {
  await waitUntil(() => camera.isActive);
  camera.emitScan(text);
}

export async function confirmOnBothDevices(companion: DevCompanion) {
  await pressButton('They match');
  companion.confirmPairing();
}

export const SSH_HOST = {
  label: 'Home server',
  hostname: 'server.example.com',
  user: 'admin',
};
export const SSH_TARGET = 'admin@server.example.com';

/** Starts on Device detail. */
export async function addSshHost({ label, hostname, user } = SSH_HOST) {
  await pressButton('Add a host');
  await fillField('Label', label);
  await fillField('Hostname', hostname);
  await fillField('User', user);
  await pressButton('Save');
}

export async function deleteAllData() {
  await openTab('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}
