import { en } from '../../../src/locales/en';
import type { ProbeResult } from '../../../src/services/companion/companionClient';
import type { RootState } from '../../../src/store/rootReducer';
import type { CompanionLink } from '../../../src/store/thunkContext';
import {
  addDevice,
  addSshHost,
  addTypicalData,
  LONG_NAME,
  SAMPLE_DEVICE_ID,
} from '../sampleState';
import { getKeys, type Scenario } from '../scenario';
import type { ScreenDriver } from '../screenDriver';

const CONNECTION_FAILURES = getKeys(en.deviceDetail.test).filter(
  key => key !== 'action' && key !== 'reachable',
);

function createDetailScenario(
  name: string,
  interact?: Scenario['interact'],
): Scenario {
  return {
    name,
    prepareState: addTypicalData,
    async interact(driver) {
      await driver.pressButtonWithText('Workstation');
      await interact?.(driver);
    },
  };
}

function createTestScenario(name: string, result: ProbeResult): Scenario {
  const linkStub = {
    client: { probeLan: async () => result },
    monitor: { recordProbe() {} },
  };
  return {
    ...createDetailScenario(`connectionTest-${name}`, driver =>
      driver.pressControl('deviceDetail.test.action'),
    ),
    prepareState: state =>
      addDevice(
        state,
        {},
        { presence: result.status === 'reachable' ? 'online' : 'offline' },
      ),
    beforeRender({ store }) {
      store.dispatch((_dispatch, _getState, { linksByDeviceId }) => {
        linksByDeviceId.set(
          SAMPLE_DEVICE_ID,
          linkStub as unknown as CompanionLink,
        );
      });
    },
  };
}

function addDeviceWithProblems(state: RootState): void {
  addDevice(
    state,
    {
      name: LONG_NAME,
      mode: 'cloud',
      synced: { sequence: 1, mode: 'wifi' },
      isPasswordStale: true,
      macAddress: undefined,
      broadcastAddr: undefined,
      sshHostIdsWithPassword: [],
    },
    { presence: 'offline', isWaking: true },
  );
  addSshHost(state);
  addSshHost(state, {
    label: 'Staging',
    hostname: 'build-runner-07.staging.internal.example.com',
    configureSequence: 2,
  });
}

async function submitInvalidSshHost(driver: ScreenDriver): Promise<void> {
  await driver.pressControl('sshHosts.add');
  await driver.fillField('sshHosts.label', 'Production');
  await driver.fillField('sshHosts.hostname', 'deploy@example.com');
  await driver.pressControl('common.save');
}

export const DEVICE_DETAIL_SCENARIOS: Scenario[] = [
  createDetailScenario('deviceDetail-top'),
  {
    ...createDetailScenario('deviceDetail-full'),
    isMainScreen: true,
    height: 1500,
  },
  {
    ...createDetailScenario('deviceDetail-problems'),
    isMainScreen: true,
    height: 2000,
    prepareState: addDeviceWithProblems,
  },
  {
    ...createDetailScenario('deviceDetail-invalidMac', driver =>
      driver.fillField('deviceDetail.wake.macAddress', '12:34'),
    ),
    height: 1050,
  },
  {
    ...createDetailScenario('deviceDetail-keyLost'),
    prepareState: state => addDevice(state, { isUnlockKeyLost: true }),
  },
  createDetailScenario('deviceDetail-discard', async driver => {
    await driver.fillField('deviceDetail.name', 'Office');
    await driver.pressControl('common.back');
  }),
  {
    ...createDetailScenario('deviceDetail-unpair', driver =>
      driver.pressControl('deviceDetail.unpair.action'),
    ),
    isMainScreen: true,
  },
  createTestScenario('reachable', {
    status: 'reachable',
    channel: 'wifi',
    roundTripMs: 12,
  }),
  ...CONNECTION_FAILURES.map(failure =>
    createTestScenario(failure, { status: 'failed', failure }),
  ),
  createDetailScenario('sshHost-new', driver =>
    driver.pressControl('sshHosts.add'),
  ),
  createDetailScenario('sshHost-edit', driver =>
    driver.pressButtonWithText('Production'),
  ),
  {
    ...createDetailScenario('sshHost-invalid', submitInvalidSshHost),
    isMainScreen: true,
  },
];
