import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { USER } from './installation';
import type { RunningProcess } from './runningProcess';
import type { ScratchSystem } from './scratchSystem';

export interface PamClientOptions {
  service: string;
  /** The account that runs the client. PAM_USER is always USER. */
  caller?: string;
  /** Shell text for the variables before the program name. */
  environment?: string;
  /** Shell text for the arguments after the program name. */
  commandLine?: string;
  /** One for each prompt. A further prompt fails the conversation. */
  responses?: string[];
}

export interface PamClientResult {
  output: string;
  /** `success` or `failure` for each attempt. */
  statuses: string[];
  /** The duration of the first attempt. */
  durationMs: number;
  hashCount: number;
}

export function installPamClient(
  system: ScratchSystem,
  compilerFlags: string[] = [],
): void {
  execFileSync('cc', [
    ...['-Wall', '-Wextra', '-Werror', '-rdynamic', ...compilerFlags],
    ...['-o', system.getHostPath('/usr/local/bin/pam-client')],
    ...[join(__dirname, 'pam_client.c'), '-lpam', '-lcrypt'],
  ]);
}

export function formatPamClientCommand({
  service,
  environment = '',
  commandLine = '',
}: PamClientOptions): string {
  return `PAM_SERVICE=${service} PAM_USER=${USER} ${environment} pam-client ${commandLine}`;
}

/** Rejects if the client crashed or a sanitizer reported an error. */
export async function waitForPamResult(
  client: RunningProcess,
): Promise<PamClientResult> {
  const output = await client.waitForSuccess();
  return {
    output,
    statuses: [...(output.match(/(?<=status=)\w+/g) ?? [])],
    durationMs: Number(/(?<=duration_ms=)[\d.]+/.exec(output)?.[0]),
    hashCount: Number(/(?<=hash_count=)\d+/.exec(output)?.[0]),
  };
}

export function runPamClient(
  system: ScratchSystem,
  options: PamClientOptions,
): Promise<PamClientResult> {
  const { caller, responses = [] } = options;
  const client = system.startScript(formatPamClientCommand(options), caller);
  client.endInput(responses.map(response => `${response}\n`).join(''));
  return waitForPamResult(client);
}
