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
    ['a line break', 'ls\nreboot', 'ls‹LF›reboot'],
    ['a terminal escape', 'ls\u001b[2K', 'ls‹U+001B›[2K'],
    ['a right-to-left override', 'cat \u202etxt.sh', 'cat ‹U+202E›txt.sh'],
    ['a bidirectional isolate', 'a\u2066b', 'a‹U+2066›b'],
    ['a zero-width space', 'su\u200bdo', 'su‹U+200B›do'],
    ['a line separator', 'a\u2028b', 'a‹U+2028›b'],
    ['a no-break space', 'a\u00a0b', 'a‹U+00A0›b'],
    ['a Hangul filler', 'a\u3164b', 'a‹U+3164›b'],
    ['a tag character', 'a\u{e0041}', 'a‹U+E0041›'],
    ['a lone surrogate', 'a\ud83d', 'a‹U+D83D›'],
    [
      'a stack of combining marks',
      `a${'\u0301'.repeat(4)}`,
      `a${'‹U+0301›'.repeat(4)}`,
    ],
  ])('escapes %s', (_name, text, expectedText) => {
    expect(formatInertText(text)).toBe(expectedText);
  });

  it('replaces a long run of spaces with its length', () => {
    expect(formatInertText(`ls${' '.repeat(500)}; reboot`)).toBe(
      'ls ‹SP×500› ; reboot',
    );
  });
});
