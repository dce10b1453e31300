import type { UnknownAction } from '@reduxjs/toolkit';
import { cacheCleared } from './persistence/cacheCleared';
import type { QueuedWrite } from './writeQueue/write';
import { writeConfirmed } from './writeQueue/writeQueueSlice';

export interface ListState<Item> {
  /** Null until the list has been fetched once. */
  items: Item[] | null;
}

interface ListSliceOptions<Item> {
  name: string;
  /** Returns the list after `action` if that is a server response about it, else `items`. */
  applyResponse(items: Item[] | null, action: UnknownAction): Item[] | null;
  applyWrite(items: Item[], write: QueuedWrite): Item[];
}

/** Creates the slice of a cached list. It avoids Immer, whose drafts are slow for long lists. */
export function createListSlice<Item>({ name, applyResponse, applyWrite }: ListSliceOptions<Item>) {
  function getNextItems(items: Item[] | null, action: UnknownAction): Item[] | null {
    if (cacheCleared.match(action)) return null;
    if (writeConfirmed.match(action)) return items && applyWrite(items, action.payload);
    return applyResponse(items, action);
  }

  function reducer(state: ListState<Item> = { items: null }, action: UnknownAction) {
    const items = getNextItems(state.items, action);
    return items === state.items ? state : { items };
  }

  return { name, reducer };
}
