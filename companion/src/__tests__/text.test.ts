import { sanitizeText, truncateText } from '../text';

test('sanitizeText keeps letters of any script and joined emoji', () => {
  const text = 'Téléphone 電話 👩‍💻';
  expect(sanitizeText(text)).toBe(text);
});

test('truncateText keeps text of exactly maxLength', () => {
  expect(truncateText('abcd', 4)).toBe('abcd');
});

test.each([
  ['ab😀cd', 'ab…'],
  ['a😀bcd', 'a😀…'],
])('truncateText does not split the surrogate pair in %s', (text, expected) => {
  expect(truncateText(text, 4)).toBe(expected);
});
