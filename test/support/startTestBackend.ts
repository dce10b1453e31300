import { spawnTestBackend } from '../../dev/backend/spawnTestBackend';

export default async function startTestBackend() {
  const backend = await spawnTestBackend();
  process.env.TEST_CONTROL_URL = backend.controlUrl;
  Object.assign(globalThis, { testBackend: backend });
}
