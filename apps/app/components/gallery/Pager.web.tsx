import { useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { PagerProps } from './Pager';

/** react-native-pager-view has no web build. */
export function Pager({ index, isSwipeEnabled, onIndexChange, children }: PagerProps) {
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const scrolledIndex = useRef(0);
  useLayoutEffect(() => {
    if (scrolledIndex.current !== index)
      scrollRef.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      scrollEnabled={isSwipeEnabled}
      scrollEventThrottle={50}
      showsHorizontalScrollIndicator={false}
      style={StyleSheet.absoluteFill}
      onScroll={({ nativeEvent }) => {
        scrolledIndex.current = Math.round(nativeEvent.contentOffset.x / width);
        onIndexChange(scrolledIndex.current);
      }}
    >
      {children}
    </ScrollView>
  );
}
