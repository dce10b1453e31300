import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createChunkedStorage } from '../../src/services/storage/chunkedStorage';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const LONG_VALUE = '€'.repeat(1_200_000);

async function readRows(deviceStorage) {
  const keys = await deviceStorage.getAllKeys();
  return Promise.all(keys.map((key) => deviceStorage.getItem(key)));
}

describe('chunked storage', () => {
  it('reads a long value back whole', async () => {
    const storage = createChunkedStorage(createMemoryStorage());

    await storage.setItem('motors', LONG_VALUE);

    expect((await storage.getItem('motors')) === LONG_VALUE).toBe(true);
  });

  it('keeps every row under the Android limit', async () => {
    const deviceStorage = createMemoryStorage();

    await createChunkedStorage(deviceStorage).setItem('motors', LONG_VALUE);

    const rowSizes = (await readRows(deviceStorage)).map((row) => Buffer.byteLength(row));
    expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });

  it('never splits a surrogate pair', async () => {
    const deviceStorage = createMemoryStorage();

    await createChunkedStorage(deviceStorage).setItem('motors', `a${'🔧'.repeat(600_000)}`);

    expect((await readRows(deviceStorage)).every((row) => row.isWellFormed())).toBe(true);
  });

  it('keeps the previous value when a write is interrupted', async () => {
    const deviceStorage = createMemoryStorage();
    const storage = createChunkedStorage(deviceStorage);
    await storage.setItem('motors', LONG_VALUE);
    const { setItem } = deviceStorage;
    deviceStorage.setItem = jest
      .fn()
      .mockImplementationOnce(setItem)
      .mockRejectedValue(new Error('Disk full'));

    await expect(storage.setItem('motors', 'x'.repeat(1_200_000))).rejects.toThrow('Disk full');

    expect((await storage.getItem('motors')) === LONG_VALUE).toBe(true);
  });

  it('removes the chunks of a replaced value', async () => {
    const deviceStorage = createMemoryStorage();
    const storage = createChunkedStorage(deviceStorage);
    await storage.setItem('motors', LONG_VALUE);

    await storage.setItem('motors', '[]');

    expect(await deviceStorage.getAllKeys()).toEqual(['motors']);
  });

  it('reads a value with a missing chunk as absent', async () => {
    const deviceStorage = createMemoryStorage();
    const storage = createChunkedStorage(deviceStorage);
    await storage.setItem('motors', LONG_VALUE);

    await deviceStorage.removeItem((await deviceStorage.getAllKeys())[0]);

    expect(await storage.getItem('motors')).toBeNull();
  });
});
