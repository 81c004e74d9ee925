const releaseFunctions: Array<() => unknown> = [];

export function registerResource(release: () => unknown): void {
  releaseFunctions.push(release);
}

/** Stops every system, phone and server that was started, newest first. Benchmarks call it without Jest. */
export async function releaseResources(): Promise<void> {
  for (const release of releaseFunctions.splice(0).reverse()) {
    await release();
  }
}
