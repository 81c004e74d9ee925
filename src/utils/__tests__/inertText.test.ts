import { formatInertText } from '../inertText';

describe('formatInertText', () => {
  it.each([
    'apt install postgresql',
    'cat "Übersicht 日本語.txt" | less',
    'grep  "<b>{{name}}</b>"',
  ])('keeps %s unchanged', text => {
    expect(formatInertText(text)).toBe(text);
  });

  it.each([
    ['a line break', 'ls\nreboot', 'ls\\nreboot'],
    ['a terminal escape', 'ls\u001b[2K', 'ls\\u{1B}[2K'],
    ['a right-to-left override', 'cat \u202etxt.sh', 'cat \\u{202E}txt.sh'],
    ['a bidirectional isolate', 'a\u2066b', 'a\\u{2066}b'],
    ['a zero-width space', 'su\u200bdo', 'su\\u{200B}do'],
    ['a line separator', 'a\u2028b', 'a\\u{2028}b'],
    ['a no-break space', 'a\u00a0b', 'a\\u{A0}b'],
    ['a Hangul filler', 'a\u3164b', 'a\\u{3164}b'],
    ['a tag character', 'a\u{e0041}', 'a\\u{E0041}'],
    ['a lone surrogate', 'a\ud83d', 'a\\u{D83D}'],
    [
      'a stack of combining marks',
      `a${'\u0301'.repeat(4)}`,
      `a${'\\u{301}'.repeat(4)}`,
    ],
  ])('escapes %s', (_name, text, expectedText) => {
    expect(formatInertText(text)).toBe(expectedText);
  });

  it('replaces a long run of spaces with its length', () => {
    expect(formatInertText(`ls${' '.repeat(500)}; reboot`)).toBe(
      'ls \\s{500} ; reboot',
    );
  });
});
