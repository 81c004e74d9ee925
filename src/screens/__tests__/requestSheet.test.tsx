import { act, fireEvent, screen } from '@testing-library/react-native';
import { MAX_COMMAND_LENGTH } from '@unlatch/protocol';
import { AccessibilityInfo, BackHandler } from 'react-native';
import {
  addDevice,
  addSheetRequest,
} from '../../../dev/screenshots/sampleState';
import { RESULT_DURATION_MS } from '../../hooks/useAutoDismissSheet';
import { TAP_GUARD_DURATION_MS } from '../../hooks/useTapGuard';
import { noticeShown } from '../../store/slices/appSlice';
import { sheetClosed } from '../../store/slices/sheetSlice';
import {
  expectHeading,
  getButton,
  pressControl,
  renderScreens,
} from './screenTestUtils';

function renderRequest(request = {}, details = {}, beforeRender?) {
  return renderScreens(state => {
    addDevice(state);
    addSheetRequest(state, request, details);
  }, beforeRender);
}

/** Shows `firstRequest` with a sudo request behind it. */
function renderQueue(firstRequest = {}) {
  return renderScreens(state => {
    addDevice(state);
    addSheetRequest(state, firstRequest);
    addSheetRequest(state, { kind: 'sudo' });
  });
}

describe('a pending request', () => {
  it.each([
    ['login', 'Sign in?'],
    ['lock', 'Unlock the screen?'],
    ['uac', 'Allow admin access?'],
    ['sudo', 'Allow sudo?'],
    ['polkit', 'Allow a system change?'],
    ['ssh', 'Allow SSH login?'],
    ['sysperm', 'Grant system permission?'],
  ])('of kind %s asks "%s"', async (kind, question) => {
    await renderRequest({ kind });
    expectHeading(question);
  });

  it('is announced with the name of its computer', async () => {
    await renderRequest();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Workstation: Unlock the screen?',
    );
  });

  it('hides the screen below it from screen readers', async () => {
    await renderRequest();
    expect(screen.queryByRole('heading', { name: 'Devices' })).toBeNull();
  });

  it('hides a notice below it from screen readers', async () => {
    const { dispatchAction } = await renderRequest();
    await dispatchAction(noticeShown({ code: 'storeUnreachable' }));
    expect(
      screen.getByText('Can’t reach the store', {
        includeHiddenElements: true,
      }),
    ).not.toBeVisible();
  });

  it('counts down', async () => {
    const { advanceTime } = await renderRequest({}, { deadlineMs: 47_000 });
    await advanceTime(1_000);
    expect(screen.getByText('46 seconds left')).toBeOnTheScreen();
  });

  it.each(['command', 'host', 'remoteHost', 'user'])(
    'escapes hidden characters in %s',
    async field => {
      await renderRequest({}, { [field]: 'a\u202eb' });
      expect(screen.getByText('a‹U+202E›b')).toBeOnTheScreen();
    },
  );

  it('shows the end of a long command on demand', async () => {
    await renderRequest({}, { command: `${'x'.repeat(160)}; reboot` });
    await pressControl('Show 8 more characters');
    expect(screen.getByText(/; reboot$/)).toBeOnTheScreen();
  });

  it('marks a command that the companion truncated', async () => {
    await renderRequest({}, { command: 'x'.repeat(MAX_COMMAND_LENGTH) });
    expect(
      screen.getByText('This command is too long to show in full.'),
    ).toBeOnTheScreen();
  });

  it('marks content that is higher than the sheet', async () => {
    await renderRequest();
    const content = screen.getByText('Account');
    fireEvent(content, 'layout', { nativeEvent: { layout: { height: 300 } } });
    fireEvent(content, 'contentSizeChange', 320, 500);
    expect(screen.getByText('Scroll to see everything')).toBeOnTheScreen();
  });

  it('cannot be denied while its reply is being sent', async () => {
    const { advanceTime } = await renderRequest({ phase: 'sending' });
    await advanceTime(TAP_GUARD_DURATION_MS);
    expect(getButton('Deny')).toBeDisabled();
  });

  it("is hidden by Android's back action", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderRequest({}, {}, ({ services }) => {
      services.phone.platform = 'android';
    });
    act(() => addListener.mock.calls.forEach(([, listener]) => listener()));
    expectHeading('Devices');
  });

  it('can be reopened from Devices', async () => {
    const { dispatchAction } = await renderRequest();
    await dispatchAction(sheetClosed());
    await pressControl('Show request');
    expectHeading('Unlock the screen?');
  });
});

describe('the tap guard', () => {
  it('disables Approve while the sheet opens', async () => {
    await renderRequest();
    expect(getButton('Approve')).toBeDisabled();
  });

  it('enables Approve after its duration', async () => {
    const { advanceTime } = await renderRequest();
    await advanceTime(TAP_GUARD_DURATION_MS);
    expect(getButton('Approve')).toBeEnabled();
  });

  it('ignores a tap on Approve right after the next request appears', async () => {
    const { advanceTime, store } = await renderQueue();
    await advanceTime(TAP_GUARD_DURATION_MS);
    await pressControl('Deny');
    await pressControl('Next request');
    await pressControl('Approve');
    expect(store.getState().history[1]).toMatchObject({
      kind: 'sudo',
      state: 'pending',
      phase: 'waiting',
    });
  });
});

describe('a queue', () => {
  it('shows the count of other requests', async () => {
    await renderQueue();
    expect(screen.getByText('1 more waiting')).toBeOnTheScreen();
  });

  it('is emptied by Deny all', async () => {
    const { store } = await renderQueue();
    await pressControl('Deny all');
    expect(store.getState().history.map(({ state }) => state)).toEqual([
      'denied',
      'denied',
    ]);
  });

  it('moves on from a cancelled request by itself', async () => {
    const { advanceTime } = await renderQueue({ state: 'cancelled' });
    await advanceTime(RESULT_DURATION_MS);
    expectHeading('Allow sudo?');
  });
});

describe('a result', () => {
  it.each([
    ['approved', 'success'],
    ['denied', 'warning'],
    ['expired', 'warning'],
    ['failed', 'error'],
  ])('%s triggers the %s haptic once', async (state, haptic) => {
    const { services } = await renderRequest({ state });
    expect(services.phone.haptics).toEqual([haptic]);
  });

  it.each(['approved', 'denied'])('%s closes by itself', async state => {
    const { advanceTime } = await renderRequest({ state });
    await advanceTime(RESULT_DURATION_MS);
    expectHeading('Devices');
  });

  it.each([
    ['cancelled', 'Cancelled on computer'],
    ['expired', 'Expired'],
    ['failed', 'Couldn’t confirm the unlock'],
  ])('%s stays open', async (state, heading) => {
    const { advanceTime } = await renderRequest({ state });
    await advanceTime(RESULT_DURATION_MS);
    expectHeading(heading);
  });

  it("with a lost key starts pairing for the device's OS", async () => {
    await renderRequest({ state: 'failed', failure: 'keyLost' });
    await pressControl('Pair again');
    expect(screen.getByRole('radio', { name: 'Linux' })).toBeChecked();
  });
});
