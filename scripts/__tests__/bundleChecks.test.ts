import { findBundleViolations, MAX_BYTECODE_BYTES } from '../bundleChecks';

describe('findBundleViolations', () => {
  test('accepts release modules at the size limit', () => {
    const violations = findBundleViolations({
      sourcePaths: ['App.tsx', 'src/devices.ts', 'node_modules/a/dev/index.js'],
      bytecodeBytes: MAX_BYTECODE_BYTES,
    });

    expect(violations).toEqual([]);
  });

  test.each([
    'dev/fakes/fakeBilling.ts',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/a/node_modules/react-native-web/dist/index.js',
  ])('reports %s', sourcePath => {
    const violations = findBundleViolations({
      sourcePaths: ['App.tsx', sourcePath],
      bytecodeBytes: 1,
    });

    expect(violations).toEqual([expect.stringContaining(sourcePath)]);
  });

  test('reports bytecode above the size limit', () => {
    const violations = findBundleViolations({
      sourcePaths: [],
      bytecodeBytes: MAX_BYTECODE_BYTES + 1,
    });

    expect(violations).toEqual([
      'bytecode is 6500001 bytes, maximum is 6500000',
    ]);
  });
});
