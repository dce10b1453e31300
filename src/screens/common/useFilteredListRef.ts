import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

/** Returns the ref of a list that scrolls to the top for a new `filter` or a tap on its tab. */
export function useFilteredListRef<Item>(filter: unknown) {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return listRef;
}
