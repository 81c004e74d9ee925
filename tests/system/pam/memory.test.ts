import { PAM_MODULE_PATH } from '../../../companion/src/platform/posix/posixPaths';
import { PASSWORD } from '../support/installation';
import { formatPamClientCommand } from '../support/pamClient';
import { releaseResources } from '../support/resources';
import {
  APPROVAL,
  PENDING,
  ScriptedDaemon,
  startSanitizedComputer,
} from '../support/scriptedDaemon';

/** The second rule keeps the client waiting directly after the module has returned. */
const RULES = `
  auth optional ${PAM_MODULE_PATH} request
  auth required pam_exec.so /usr/bin/sleep infinity`;

const PRINT_STACK_SCRIPT = `
  cd /proc/$(pgrep --exact pam-client)
  IFS='- ' read start end _ <<< "$(grep --fixed-strings '[stack]' maps)"
  dd if=mem bs=4096 skip=$((0x$start / 4096)) count=$(((0x$end - 0x$start) / 4096)) status=none`;

afterAll(releaseResources);

test("the module wipes the password from the host program's stack", async () => {
  const daemon = new ScriptedDaemon();
  daemon.setResponses(PENDING, APPROVAL);
  const computer = await startSanitizedComputer(daemon);
  await computer.runScript(`echo '${RULES}' > /etc/pam.d/sudo`);
  computer.startScript(formatPamClientCommand({ service: 'sudo' }));
  await computer.waitForScript(
    "pgrep --exact --full '/usr/bin/sleep infinity'",
  );

  const stackText = await computer.runScript(PRINT_STACK_SCRIPT);

  expect(daemon.requests).toHaveLength(1);
  expect(stackText.includes(PASSWORD)).toBe(false);
});
