export default async function tearDownEmulators() {
  await globalThis.firebaseEmulators.stop();
}
