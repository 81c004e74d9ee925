import { USER } from '../support/installation';
import { startPairedComputer } from '../support/pairedComputer';
import { releaseResources } from '../support/resources';

let computer;
let phone;

beforeEach(async () => {
  ({ computer, phone } = await startPairedComputer());
});
afterEach(releaseResources);

test('without a terminal, standard output has only the output of the command', async () => {
  const output = computer.runScript('sudo whoami 2> /dev/null', USER);

  await phone.approveNextRequest();

  expect(await output).toBe('root');
});

test.each(['sudoedit /etc/hosts', 'SHELL=/bin/dash sudo -s'])(
  'the phone shows %s as it was typed',
  async command => {
    computer.startScript(command, USER);

    expect(await phone.waitForRequest()).toMatchObject({ command });
  },
);
