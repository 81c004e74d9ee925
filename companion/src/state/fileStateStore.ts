import type { CryptoPrimitives } from '@unlatch/protocol';
import {
  closeSync,
  fsyncSync,
  openSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import {
  CompanionError,
  getErrorMessage,
  getSystemErrorCode,
} from '../companionError';
import {
  companionStateSchema,
  createInitialState,
  STATE_VERSION,
  type CompanionState,
  type StateStore,
} from './companionState';

const versionedStateSchema = z.object({ version: z.int() });

export function getStateFilePath(stateDirectory: string): string {
  return path.join(stateDirectory, 'state.json');
}

function createDamagedFileError(filePath: string, cause: string) {
  return new CompanionError(
    'stateUnreadable',
    `${filePath} is damaged (${cause}) and was left unchanged. Restore it from a backup, or delete it and pair your phones again.`,
  );
}

function parseState(filePath: string, text: string): CompanionState {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    // The SyntaxError's message quotes the input, which contains keys.
    throw createDamagedFileError(filePath, 'not JSON');
  }
  const version = versionedStateSchema.safeParse(json).data?.version;
  if (version !== undefined && version > STATE_VERSION) {
    throw new CompanionError(
      'stateUnreadable',
      `${filePath} was written by a newer Unlatch (format ${version}; this one reads format ${STATE_VERSION}) and was left unchanged. Update Unlatch.`,
    );
  }
  const state = companionStateSchema.safeParse(json);
  if (!state.success) {
    const fieldPath = state.error.issues[0]?.path.join('.') || 'content';
    throw createDamagedFileError(filePath, `invalid ${fieldPath}`);
  }
  return state.data;
}

/**
 * Returns null if there is no state file.
 * @throws CompanionError `stateUnreadable`.
 */
export function readStateFile(stateDirectory: string): CompanionState | null {
  const filePath = getStateFilePath(stateDirectory);
  let text: string;
  try {
    text = readFileSync(filePath, 'utf8');
  } catch (error) {
    if (getSystemErrorCode(error) === 'ENOENT') {
      return null;
    }
    throw new CompanionError(
      'stateUnreadable',
      `${filePath} cannot be read: ${getErrorMessage(error)}.`,
    );
  }
  return parseState(filePath, text);
}

/** Makes a rename in `directory` survive a power loss. */
function flushDirectory(directory: string): void {
  let descriptor: number | undefined;
  try {
    descriptor = openSync(directory, 'r');
    fsyncSync(descriptor);
  } catch {
    // Windows and some file systems cannot flush a directory. The rename has still succeeded.
  }
  if (descriptor !== undefined) {
    closeSync(descriptor);
  }
}

function writeStateFile(stateDirectory: string, state: CompanionState): void {
  const filePath = getStateFilePath(stateDirectory);
  const temporaryPath = `${filePath}.tmp`;
  const text = `${JSON.stringify(state, null, 2)}\n`;
  try {
    // Unlike write-file-atomic, writeFileSync fails on the short write of a full disk.
    writeFileSync(temporaryPath, text, { mode: 0o600, flush: true });
    renameSync(temporaryPath, filePath);
  } catch (error) {
    throw new CompanionError(
      'stateWriteFailed',
      `${filePath} could not be saved, so nothing was changed: ${getErrorMessage(error)}.`,
    );
  }
  flushDirectory(stateDirectory);
}

/** Creates the state file if there is none. Never replaces a file that it cannot read. */
export function openFileStateStore(
  stateDirectory: string,
  crypto: CryptoPrimitives,
): StateStore {
  const storedState = readStateFile(stateDirectory);
  let currentState = storedState ?? createInitialState(crypto);
  if (storedState === null) {
    writeStateFile(stateDirectory, currentState);
  }
  return {
    getState: () => currentState,
    saveState(state) {
      writeStateFile(stateDirectory, state);
      currentState = state;
    },
  };
}
