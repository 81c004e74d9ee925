import path from 'node:path';

export const MAX_BYTECODE_BYTES = 6_500_000;

const DEVELOPMENT_SOURCE_PATTERN =
  /^dev\/|(^|\/)node_modules\/react-native-web\//;

export interface BundleSummary {
  /** The `sources` of the source map, relative to the project root. */
  sourcePaths: string[];
  bytecodeBytes: number;
}

/** Returns one message for each reason why the bundle must not be released. */
export function findBundleViolations({
  sourcePaths,
  bytecodeBytes,
}: BundleSummary): string[] {
  const violations = sourcePaths
    .map(sourcePath => sourcePath.replaceAll(path.sep, '/'))
    .filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map(sourcePath => `contains the development module ${sourcePath}`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(
      `bytecode is ${bytecodeBytes} bytes, maximum is ${MAX_BYTECODE_BYTES}`,
    );
  }
  return violations;
}
