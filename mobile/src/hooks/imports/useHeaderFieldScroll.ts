import { useEffect, useRef, useState } from 'react';
import type { FlatList, LayoutChangeEvent, View } from 'react-native';
import { spacing } from '../../styles/theme';

/** Keeps the focused text field at the end of a list's header above the keyboard. */
export function useHeaderFieldScroll<Item>() {
  const listRef = useRef<FlatList<Item>>(null);
  const [focusedField, setFocusedField] = useState<View | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [listHeight, setListHeight] = useState(0);

  useEffect(() => {
    const offset = headerHeight + spacing.xl - listHeight;
    if (focusedField && offset > 0) listRef.current?.scrollToOffset({ offset });
  }, [focusedField, headerHeight, listHeight]);

  return {
    listRef,
    setFocusedField,
    measureList: ({ nativeEvent }: LayoutChangeEvent) => setListHeight(nativeEvent.layout.height),
    measureHeader: ({ nativeEvent }: LayoutChangeEvent) =>
      setHeaderHeight(nativeEvent.layout.height),
  };
}
