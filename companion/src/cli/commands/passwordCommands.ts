import { normalizeSshTarget, parseSshTarget } from '../../sshTarget';
import type { CliContext } from '../cliContext';
import { assertPaired, assertPrivileged, sendUpdate } from '../daemonRequests';
import { runWithPrompter } from '../prompter';

export async function runSetPasswordCommand(
  context: CliContext,
): Promise<void> {
  const user = await context.platform.resolveUser(context.typedUser);
  await assertPrivileged(context);
  await assertPaired(context, user);
  const password = await runWithPrompter(prompter =>
    prompter.readPassword(`Current password of ${user}:`),
  );
  await sendUpdate(context, { type: 'setPassword', user, password });
  console.log(`Stored the password of ${user}.`);
}

export async function runSetSshPasswordCommand(
  context: CliContext,
  typedHost: string,
): Promise<void> {
  const host = normalizeSshTarget(parseSshTarget(typedHost));
  const user = await context.platform.resolveUser(context.typedUser);
  await assertPaired(context, user);
  const password = await runWithPrompter(prompter =>
    prompter.readPassword(`Password of ${host}:`),
  );
  const { warning } = await sendUpdate(context, {
    type: 'setSshPassword',
    user,
    host,
    password,
  });
  console.log(`Stored the password of ${host}.`);
  if (warning !== undefined) {
    console.error(warning);
  }
}
