import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createScreenFixture } from '../../../dev/screenshots/screenFixture';
import { AppRoot } from '../../components/app/AppRoot';

// Timers of the lists and the navigator would otherwise change the tree at an arbitrary time.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

/** Resolves after the promise continuations that `action` starts, without awaiting its result. */
function runAction(action) {
  return act(async () => {
    action();
  });
}

/** Renders the whole app in the state that `prepareState` builds. Time passes only in `advanceTime`. */
export async function renderScreens(prepareState?, beforeRender?) {
  const fixture = createScreenFixture(prepareState);
  const { services, store, i18n } = fixture;
  beforeRender?.(fixture);
  render(<AppRoot services={services} store={store} i18n={i18n} />);

  const advanceTime = durationMs =>
    act(() => services.clock.advanceTime(durationMs));
  await advanceTime(0);
  return {
    ...fixture,
    advanceTime,
    dispatchAction: action => runAction(() => store.dispatch(action)),
  };
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  await runAction(() => fireEvent.press(control));
}

export async function fillField(label, text) {
  const field = screen.getByLabelText(label);
  await runAction(() => fireEvent.changeText(field, text));
  await runAction(() => fireEvent(field, 'blur'));
}

export function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

export function expectAlert(name) {
  expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
}
