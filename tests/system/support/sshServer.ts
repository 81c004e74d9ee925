import { getSshHostStatus } from '../../../src/store/selectors/deviceSelectors';
import { saveSshHost } from '../../../src/store/thunks/deviceThunks';
import { waitUntil } from '../../support/waitUntil';
import { PASSWORD, USER } from './installation';
import type { PairedComputer } from './pairedComputer';
import { TerminalPrompt } from './prompts';
import type { ScratchSystem } from './scratchSystem';

export const SSH_TARGET = 'deploy@server.test';

export const ASKPASS_PATH = '/usr/local/lib/unlatch/unlatch-askpass.js';

/** The two lines that docs/ssh.md adds to the shell's profile. */
export const ASKPASS_ENVIRONMENT = `SSH_ASKPASS=${ASKPASS_PATH} SSH_ASKPASS_REQUIRE=force`;

/** Starts sshd on the computer's own loopback interface, as `server.test` and `other.test`. */
export async function startSshServer(computer: ScratchSystem): Promise<void> {
  await computer.runScript(`
    useradd --create-home deploy
    echo 'deploy:${PASSWORD}' | chpasswd
    echo '127.0.0.1 server.test other.test' >> /etc/hosts
    echo "* $(cat /etc/ssh/ssh_host_ed25519_key.pub)" > /etc/ssh/ssh_known_hosts
    echo 'KbdInteractiveAuthentication yes' > /etc/ssh/sshd_config.d/test.conf
    systemctl start ssh
  `);
}

/** Starts sshd, and sets up SSH_TARGET on the phone and on the computer. */
export async function setUpSshHost({
  computer,
  phone,
}: PairedComputer): Promise<void> {
  await startSshServer(computer);
  await computer.runScript(
    `echo '${PASSWORD}' | unlatch ssh set-password ${SSH_TARGET}`,
    USER,
  );
  await phone.store.dispatch(
    saveSshHost(phone.device.id, {
      label: 'Server',
      user: 'deploy',
      hostname: 'server.test',
    }),
  );
  await waitUntil(() =>
    phone.store
      .getState()
      .sshHosts.every(
        sshHost => getSshHostStatus(phone.device, sshHost) !== 'syncPending',
      ),
  );
}

export async function startSsh(
  computer: ScratchSystem,
  commandLine = SSH_TARGET,
): Promise<TerminalPrompt> {
  return new TerminalPrompt(
    computer.startInTerminal(
      `${ASKPASS_ENVIRONMENT} ssh ${commandLine} id`,
      USER,
    ),
  );
}
