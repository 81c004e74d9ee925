import { spawnSync } from 'node:child_process';
import which from 'which';

/** Throws an error that names each missing program and how to get it. */
export function checkCloudPrerequisites(
  searchPath: string | undefined = process.env.PATH,
): void {
  const findProgram = (name: string) =>
    which.sync(name, { path: searchPath, nothrow: true });
  const problems: string[] = [];
  const javaPath = findProgram('java');
  // macOS has a `java` launcher even without a runtime.
  if (javaPath === null || spawnSync(javaPath, ['-version']).status !== 0) {
    problems.push('Java was not found. Install Java 17 or later.');
  }
  if (findProgram('firebase') === null) {
    problems.push(
      'The Firebase CLI was not found. Run "npm install --global firebase-tools@14".',
    );
  }
  if (problems.length > 0) {
    throw new Error(
      ['The Firebase emulators cannot start.', ...problems].join('\n'),
    );
  }
}
