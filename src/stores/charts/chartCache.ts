import type { UnknownAction } from '@reduxjs/toolkit';
import { createListSlice } from '../createListSlice';
import { removeRecord } from '../records';

/**
 * One response, kept as JSON text. Restoring or persisting the cache then copies a few strings
 * instead of visiting every sample, and only the entry on screen is ever parsed.
 */
export interface ChartCacheEntry {
  id: string;
  motorId: string;
  json: string;
}

interface ChartCacheLimits {
  maxEntryCount: number;
  /** Of all entries together, in characters. The newest entry is kept whatever its length. */
  maxTotalLength: number;
}

interface ChartCacheOptions extends ChartCacheLimits {
  name: string;
  /** The entry for `action` if that is a response that this cache keeps. */
  createEntry(action: UnknownAction): ChartCacheEntry | undefined;
}

/** Puts `newEntry` first and evicts the oldest entries. An unchanged entry returns `entries`. */
function storeEntry(
  entries: ChartCacheEntry[],
  newEntry: ChartCacheEntry,
  { maxEntryCount, maxTotalLength }: ChartCacheLimits,
): ChartCacheEntry[] {
  if (entries.some(({ id, json }) => id === newEntry.id && json === newEntry.json)) {
    return entries;
  }
  const keptEntries = [newEntry];
  let totalLength = newEntry.json.length;
  for (const entry of removeRecord(entries, newEntry.id)) {
    totalLength += entry.json.length;
    if (keptEntries.length === maxEntryCount || totalLength > maxTotalLength) {
      break;
    }
    keptEntries.push(entry);
  }
  return keptEntries;
}

export function createChartCacheSlice({ name, createEntry, ...limits }: ChartCacheOptions) {
  return createListSlice<ChartCacheEntry>({
    name,
    applyResponse(entries, action) {
      const newEntry = createEntry(action);
      return newEntry ? storeEntry(entries ?? [], newEntry, limits) : entries;
    },
    applyWrite: (entries, write) =>
      write.operation === 'deleteMotor'
        ? entries.filter((entry) => entry.motorId !== write.args.id)
        : entries,
  });
}
