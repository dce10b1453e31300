import { createAction } from '@reduxjs/toolkit';
import { cacheCleared } from '../persistence/cacheCleared';
import { writeConfirmed } from '../writeQueue/writeQueueSlice';
import { createChartCacheSlice, type ChartCacheEntry } from './chartCache';

const entryReceived = createAction<ChartCacheEntry>('test/entryReceived');

const { reducer } = createChartCacheSlice({
  name: 'test',
  maxEntryCount: 3,
  maxTotalLength: 10,
  createEntry: (action) => (entryReceived.match(action) ? action.payload : undefined),
});

function receiveEntry(id: string, json = '1') {
  return entryReceived({ id, motorId: id, json });
}

function reduceAll(...actions: Parameters<typeof reducer>[1][]) {
  return actions.reduce(reducer, { items: null });
}

function getCachedIds(...actions: Parameters<typeof reducer>[1][]) {
  return reduceAll(...actions).items?.map((entry) => entry.id);
}

describe('chart cache', () => {
  it('evicts the oldest entry beyond the maximum count', () => {
    const actions = ['a', 'b', 'c', 'd'].map((id) => receiveEntry(id));

    expect(getCachedIds(...actions)).toEqual(['d', 'c', 'b']);
  });

  it('evicts the oldest entry beyond the maximum length', () => {
    expect(getCachedIds(receiveEntry('a', '123456'), receiveEntry('b', '123456'))).toEqual(['b']);
  });

  it('keeps the newest entry even if it alone is too long', () => {
    expect(getCachedIds(receiveEntry('a', '123456789012'))).toEqual(['a']);
  });

  it('replaces an entry with the same id', () => {
    const { items } = reduceAll(receiveEntry('a', '1'), receiveEntry('a', '2'));

    expect(items).toEqual([{ id: 'a', motorId: 'a', json: '2' }]);
  });

  it('keeps its state object for an unchanged response, so that it is not persisted again', () => {
    const state = reduceAll(receiveEntry('a'), receiveEntry('b'));

    expect(reducer(state, receiveEntry('a'))).toBe(state);
  });

  it('drops the entries of a deleted motor', () => {
    const deletion = writeConfirmed({
      id: 'write',
      operation: 'deleteMotor',
      args: { id: 'a' },
      author: { id: 'user', email: 'engineer@riverside.example', orgId: 'organisation' },
      createdAt: '2027-01-11T09:00:00Z',
    });

    expect(getCachedIds(receiveEntry('a'), receiveEntry('b'), deletion)).toEqual(['b']);
  });

  it('is emptied at sign-out', () => {
    expect(reduceAll(receiveEntry('a'), cacheCleared()).items).toBeNull();
  });
});
