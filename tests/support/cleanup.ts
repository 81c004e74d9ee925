const cleanups: Array<() => unknown> = [];

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function registerCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});
