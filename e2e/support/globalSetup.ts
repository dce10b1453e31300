import { spawnTestBackend } from '../../dev/backend/spawnTestBackend';
import { buildBundle, startPreview, type Preview } from './startPreview';

async function getPreview(): Promise<Preview> {
  const url = process.env.PREVIEW_URL;
  return url === undefined ? startPreview() : { url, stop: async () => undefined };
}

/** Starts the preview and a backend with its own database, and returns their teardown. */
export default async function setUpServers() {
  const preview = await getPreview();
  await buildBundle(preview.url);
  const backend = await spawnTestBackend();

  process.env.PREVIEW_URL = preview.url;
  process.env.CONTROL_URL = backend.controlUrl;
  return async () => {
    await Promise.all([preview.stop(), backend.stop()]);
  };
}
