import { createUniqueName, truncateName } from '../displayName';

test('a name in use gets the next free number', () => {
  expect(
    createUniqueName('Workstation', ['workstation', 'Workstation 2']),
  ).toBe('Workstation 3');
});

test('a numbered name stays within the limit', () => {
  expect(createUniqueName('x'.repeat(40), ['x'.repeat(40)])).toBe(
    `${'x'.repeat(38)} 2`,
  );
});

test('truncation does not split a surrogate pair', () => {
  expect(truncateName(`${'x'.repeat(39)}\u{1F5A5}`)).toBe('x'.repeat(39));
});
