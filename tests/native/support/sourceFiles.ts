import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import fastGlob from 'fast-glob';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Paths are relative to the project directory. Throws if nothing matches `pattern`. */
export function findFiles(pattern: string): string[] {
  const filePaths = fastGlob.sync(pattern, {
    cwd: PROJECT_DIRECTORY,
    ignore: ['ios/Pods', 'ios/build', 'android/**/build'],
    onlyFiles: false,
  });
  if (filePaths.length === 0) {
    throw new Error(`No file matches pattern ${pattern}`);
  }
  return filePaths.sort();
}

export function readText(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Returns the concatenated contents of the files that match `pattern`. */
export function readAllText(pattern: string): string {
  return findFiles(pattern).map(readText).join('\n');
}

export function readXml(filePath: string) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(filePath), 'text/xml');
}

export function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

/** Returns the sorted, distinct values of the first capture group of `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  const captures = Array.from(text.matchAll(pattern), match => match[1]);
  return [...new Set(captures)].sort();
}
