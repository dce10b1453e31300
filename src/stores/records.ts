import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

// Immutable list updates. Each returns the same list when nothing changes, so that the list is
// neither rendered nor persisted again.

interface Identified {
  id: string;
}

export function updateRecords<Item>(
  items: Item[],
  isMatch: (item: Item) => boolean,
  update: (item: Item) => Item,
): Item[] {
  return items.some(isMatch) ? items.map((item) => (isMatch(item) ? update(item) : item)) : items;
}

export function updateRecord<Item extends Identified>(
  items: Item[],
  id: string,
  update: (item: Item) => Item,
): Item[] {
  return updateRecords(items, (item) => item.id === id, update);
}

export function removeRecord<Item extends Identified>(items: Item[], id: string): Item[] {
  return items.some((item) => item.id === id) ? items.filter((item) => item.id !== id) : items;
}

/** Appends `newItem` unless the list already has its id. */
export function addRecord<Item extends Identified>(items: Item[], newItem: Item): Item[] {
  return items.some((item) => item.id === newItem.id) ? items : [...items, newItem];
}

export function upsertRecord<Item extends Identified>(items: Item[], newItem: Item): Item[] {
  const oldItem = items.find((item) => item.id === newItem.id);
  if (oldItem === undefined) return [...items, newItem];
  const isUnchanged = copyWithStructuralSharing(oldItem, newItem) === oldItem;
  return isUnchanged ? items : updateRecord(items, newItem.id, () => newItem);
}
