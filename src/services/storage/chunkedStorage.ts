import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import type { KeyValueStorage } from '../interfaces/keyValueStorage';

/** Android cannot read a row above 2 MB, and one UTF-16 code unit takes up to 3 bytes. */
const MAX_CHUNK_LENGTH = 500_000;
const MANIFEST_PREFIX = 'chunks:';

export type ChunkedStorage = Omit<KeyValueStorage, 'getAllKeys'>;

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < value.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if (isHighSurrogate(value.charCodeAt(end - 1))) end -= 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores a long value as several rows, with a manifest that lists them under the value's key.
 * The manifest is written last, so an interrupted write leaves the previous value whole.
 */
export function createChunkedStorage(storage: KeyValueStorage): ChunkedStorage {
  const mutex = new Mutex();

  async function removeChunks(key: string, keptChunkKeys: string[]): Promise<void> {
    const staleKeys = (await storage.getAllKeys()).filter(
      (storedKey) => storedKey.startsWith(`${key}#`) && !keptChunkKeys.includes(storedKey),
    );
    await Promise.all(staleKeys.map((staleKey) => storage.removeItem(staleKey)));
  }

  async function readValue(key: string): Promise<string | null> {
    const row = await storage.getItem(key);
    if (!row?.startsWith(MANIFEST_PREFIX)) return row;
    const chunkKeys = row.slice(MANIFEST_PREFIX.length).split(',');
    const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
    return chunks.includes(null) ? null : chunks.join('');
  }

  async function writeValue(key: string, value: string): Promise<void> {
    const chunkKeys: string[] = [];
    if (value.length <= MAX_CHUNK_LENGTH) {
      await storage.setItem(key, value);
    } else {
      for (const chunk of splitIntoChunks(value)) {
        const chunkKey = `${key}#${createUuid()}`;
        await storage.setItem(chunkKey, chunk);
        chunkKeys.push(chunkKey);
      }
      await storage.setItem(key, MANIFEST_PREFIX + chunkKeys.join(','));
    }
    await removeChunks(key, chunkKeys);
  }

  async function removeValue(key: string): Promise<void> {
    await storage.removeItem(key);
    await removeChunks(key, []);
  }

  return {
    getItem: (key) => mutex.runExclusive(() => readValue(key)),
    setItem: (key, value) => mutex.runExclusive(() => writeValue(key, value)),
    removeItem: (key) => mutex.runExclusive(() => removeValue(key)),
  };
}
