export default async function stopTestBackend() {
  await Reflect.get(globalThis, 'testBackend').stop();
}
