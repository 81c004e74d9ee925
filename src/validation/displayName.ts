import { MAX_DISPLAY_NAME_LENGTH } from '../constants/limits';

const WHITESPACE_AND_CONTROLS =
  /[\s\p{Cc}\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]+/gu;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Replaces each run of whitespace, control and bidirectional formatting characters with one space. */
export function cleanDisplayName(text: string): string {
  return text.normalize('NFC').replace(WHITESPACE_AND_CONTROLS, ' ').trim();
}

export function isNameInUse(name: string, otherNames: string[]): boolean {
  return otherNames.some(
    otherName => otherName.toLowerCase() === name.toLowerCase(),
  );
}

/** Returns `name` followed by `suffix`, with `name` shortened so that the result fits the limit. */
export function truncateName(name: string, suffix = ''): string {
  return (
    name
      .slice(0, MAX_DISPLAY_NAME_LENGTH - suffix.length)
      .replace(TRAILING_HIGH_SURROGATE, '')
      .trimEnd() + suffix
  );
}

/** Appends " 2", " 3" and so on to `name` until it differs from all `otherNames`. */
export function createUniqueName(name: string, otherNames: string[]): string {
  let uniqueName = truncateName(name);
  for (
    let suffixNumber = 2;
    isNameInUse(uniqueName, otherNames);
    suffixNumber += 1
  ) {
    uniqueName = truncateName(name, ` ${suffixNumber}`);
  }
  return uniqueName;
}
