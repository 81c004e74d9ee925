import { win32 } from 'node:path';

/** The service and unlatch.cmd both run the node.exe that is installed beside Unlatch. */
const INSTALL_DIRECTORY = win32.dirname(process.execPath);

export function getInstalledPath(name: string): string {
  return win32.join(INSTALL_DIRECTORY, name);
}

/** An absolute path, because Windows searches the current directory for a program first. */
export function getSystemProgramPath(relativePath: string): string {
  const systemRoot = process.env.SystemRoot ?? 'C:\\Windows';
  return win32.join(systemRoot, 'System32', relativePath);
}

/** companion/windows/service/main.cpp creates this directory and sets its DACL. */
export const STATE_DIRECTORY = getInstalledPath('state');
