import { screen, userEvent } from '@testing-library/react-native';

type AccessibleName = string | RegExp;

export function findHeading(name: AccessibleName) {
  return screen.findByRole('heading', { name });
}

export function findAlert(name: AccessibleName) {
  return screen.findByRole('alert', { name });
}

export function findButton(name: AccessibleName) {
  return screen.findByRole('button', { name });
}

export function queryButton(name: AccessibleName) {
  return screen.queryByRole('button', { name });
}

async function pressControl(role: string, name: AccessibleName) {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

/** Waits until the button is enabled. */
export function pressButton(name: AccessibleName) {
  return pressControl('button', name);
}

export function selectRadio(name: AccessibleName) {
  return pressControl('radio', name);
}

export function toggleSwitch(name: AccessibleName) {
  return pressControl('switch', name);
}

/** Replaces the field's text, then moves the focus away. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
