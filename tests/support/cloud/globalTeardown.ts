export default async function stopEmulators() {
  await globalThis.devCloud.stop();
}
