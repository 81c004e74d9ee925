import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs `npm run dev` in its own process group, as a terminal does. */
export function spawnDevProcess(port = 0) {
  const child = spawn('npm', ['run', '-s', 'dev', '--', `--port=${port}`], {
    cwd: PROJECT_ROOT,
    // Jest's NODE_ENV would select the Babel configuration for tests.
    env: { ...process.env, NODE_ENV: undefined },
    detached: true,
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output,
  }));

  function waitForUrl(): Promise<string> {
    return new Promise((resolve, reject) => {
      child.stdout.on('data', () => {
        const match = /running at (\S+)\n/.exec(output);
        if (match) {
          resolve(match[1]);
        }
      });
      void exit.then(() => reject(new Error(`npm run dev exited:\n${output}`)));
    });
  }

  function pressCtrlC() {
    if (child.exitCode === null && child.signalCode === null) {
      process.kill(-child.pid, 'SIGINT');
    }
    return exit;
  }

  return { exit, waitForUrl, pressCtrlC };
}
