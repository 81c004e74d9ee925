import type { OperatingSystem } from '@unlatch/protocol';
import { FAILURE_PRESENTATIONS } from '../../../src/components/pairing/pairingFailures';
import {
  pairingStepChanged,
  type PairingState,
} from '../../../src/store/slices/pairingSlice';
import { addDevice, SAMPLE_DEVICE_ID } from '../sampleState';
import { getKeys, type Scenario } from '../scenario';
import type { ScreenDriver } from '../screenDriver';

const COMPARING_STATE = {
  step: 'comparing',
  computerName: 'Workstation',
  os: 'linux',
  confirmationCode: '482917',
  deadlineMs: 48_000,
  isConfirmed: false,
} as const;

async function openInstallStep(
  driver: ScreenDriver,
  os: OperatingSystem,
): Promise<void> {
  await driver.pressControl('common.pairComputer');
  await driver.pressControl(`common.os.${os}`, 'radio');
  await driver.pressControl('common.continue');
}

async function openScanner(driver: ScreenDriver): Promise<void> {
  await openInstallStep(driver, 'linux');
  await driver.pressControl('pairing.install.next');
}

async function openManualEntry(driver: ScreenDriver): Promise<void> {
  await openScanner(driver);
  await driver.pressControl('pairing.scan.enterManually');
}

function createAttemptScenario(name: string, pairing: PairingState): Scenario {
  return {
    name: `pairing-${name}`,
    interact: openScanner,
    afterInteraction: ({ store }) =>
      store.dispatch(pairingStepChanged(pairing)),
  };
}

export const PAIRING_SCENARIOS: Scenario[] = [
  {
    name: 'pairing-options',
    isMainScreen: true,
    smallPhoneHeight: 844,
    interact: driver => driver.pressControl('common.pairComputer'),
  },
  ...(['linux', 'macos', 'windows'] as const).map((os): Scenario => ({
    name: `pairing-install-${os}`,
    isMainScreen: os === 'linux',
    smallPhoneHeight: 844,
    interact: driver => openInstallStep(driver, os),
  })),
  { name: 'pairing-scan', isMainScreen: true, interact: openScanner },
  {
    name: 'pairing-foreignCode',
    interact: openScanner,
    afterInteraction: ({ services }) =>
      services.camera.emitScan('https://example.com'),
  },
  {
    name: 'pairing-cameraDenied',
    beforeRender({ services }) {
      services.permissions.dialogResults.camera = 'blocked';
    },
    interact: openScanner,
  },
  {
    name: 'pairing-cameraFailed',
    interact: openScanner,
    afterInteraction: ({ services }) => services.camera.emitError(),
  },
  { name: 'pairing-manual', isMainScreen: true, interact: openManualEntry },
  {
    name: 'pairing-manualInvalid',
    async interact(driver) {
      await openManualEntry(driver);
      await driver.fillField('pairing.manual.code', '7K3M-0Q1X');
      await driver.fillField('pairing.manual.address', '192.0.2');
      await driver.pressControl('pairing.manual.submit');
    },
  },
  createAttemptScenario('connecting', { step: 'connecting' }),
  { ...createAttemptScenario('compare', COMPARING_STATE), isMainScreen: true },
  createAttemptScenario('confirmed', { ...COMPARING_STATE, isConfirmed: true }),
  {
    ...createAttemptScenario('paired', {
      step: 'paired',
      deviceId: SAMPLE_DEVICE_ID,
      hasDuplicateName: false,
    }),
    prepareState: state => addDevice(state),
  },
  {
    ...createAttemptScenario('duplicateName', {
      step: 'paired',
      deviceId: SAMPLE_DEVICE_ID,
      hasDuplicateName: true,
    }),
    prepareState: state =>
      addDevice(state, { name: 'Gaming PC 2', os: 'windows', mode: 'cloud' }),
  },
  ...getKeys(FAILURE_PRESENTATIONS).map((failure): Scenario => ({
    ...createAttemptScenario(`failed-${failure}`, {
      step: 'failed',
      failure,
      computerAddress: '192.0.2.24',
    }),
    prepareState(state) {
      state.connections.network = { type: 'cellular' };
    },
  })),
];
