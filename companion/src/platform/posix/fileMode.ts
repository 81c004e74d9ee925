export const GROUP_AND_OTHER_ACCESS = 0o077;
export const GROUP_AND_OTHER_WRITE = 0o022;

export function hasAnyModeBit(mode: number, modeMask: number): boolean {
  // eslint-disable-next-line no-bitwise
  return (mode & modeMask) !== 0;
}
