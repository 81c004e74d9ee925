import { existsSync, readFileSync } from 'node:fs';
import { PAM_MODULE_PATH } from './posixPaths';

/** Returns the lines of the PAM file at `path` whose module type is `type`, in order. */
function readPamRules(path: string, type: 'auth' | 'password'): string[] {
  const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n') : [];
  return lines
    .map(line => line.trim().replace(/\s+/g, ' '))
    .filter(
      line => line.startsWith(`${type} `) || line.startsWith(`-${type} `),
    );
}

/** The first rule jumps over the second, so all three must be adjacent and in order. */
export function hasUnlatchAuthRules(
  path: string,
  modulePath = PAM_MODULE_PATH,
): boolean {
  const rules = readPamRules(path, 'auth');
  return rules.some(
    (rule, index) =>
      rule.includes(`${modulePath} request`) &&
      rules[index + 1]?.includes('use_first_pass') &&
      rules[index + 2]?.includes(`${modulePath} finish`),
  );
}

export function hasUnlatchPasswordRule(
  path: string,
  modulePath = PAM_MODULE_PATH,
): boolean {
  return readPamRules(path, 'password').some(rule => rule.includes(modulePath));
}
