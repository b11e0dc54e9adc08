import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerProps {
  index: number;
  isSwipeEnabled: boolean;
  onIndexChange: (index: number) => void;
  children: ReactElement[];
}

export function Pager({ index, isSwipeEnabled, onIndexChange, children }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialIndex] = useState(index);
  useEffect(() => pagerRef.current?.setPage(index), [index]);
  return (
    <PagerView
      ref={pagerRef}
      style={StyleSheet.absoluteFill}
      initialPage={initialIndex}
      scrollEnabled={isSwipeEnabled}
      onPageSelected={({ nativeEvent }) => onIndexChange(nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}
