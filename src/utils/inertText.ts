/**
 * Characters that are invisible, or that move or reorder the text around them: controls, format
 * characters (which include the bidirectional ones), lone surrogates, every separator except the
 * plain space, default-ignorable fillers, and the blank Braille pattern.
 */
const INVISIBLE_CHARACTER =
  /(?! )[\p{Cc}\p{Cf}\p{Cs}\p{Z}\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** A stack of combining marks draws over the adjacent lines. */
const COMBINING_MARK_STACK = /\p{Mn}{4,}/gu;
/** A long run of spaces pushes the rest of a command out of view. */
const SPACE_RUN = / {4,}/g;

const CHARACTER_NAMES: Record<string, string> = {
  '\n': 'LF',
  '\r': 'CR',
  '\t': 'TAB',
};

/** A backslash escape would make a real line break look like the harmless text `\n`. */
function escapeCharacter(character: string): string {
  const hexCodePoint = character
    .codePointAt(0)
    ?.toString(16)
    .toUpperCase()
    .padStart(4, '0');
  const name = CHARACTER_NAMES[character] ?? `U+${hexCodePoint}`;
  return `‹${name}›`;
}

/** Makes every character of untrusted `text` visible, so that it cannot hide or reorder a part of itself. */
export function formatInertText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER, escapeCharacter)
    .replace(COMBINING_MARK_STACK, marks =>
      Array.from(marks, escapeCharacter).join(''),
    )
    .replace(SPACE_RUN, spaces => ` ‹SP×${spaces.length}› `);
}
