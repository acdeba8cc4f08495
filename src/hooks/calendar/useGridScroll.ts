import { useCallback, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../utils/calendarLayout';

export type GridScroller = { getOffset: () => Point; scrollTo: (offset: Point) => void };

/** Tracks the grid's two scroll views. It re-renders only when the first visible column changes. */
export function useGridScroll(columnWidth: number) {
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<Animated.ScrollView>(null);
  const scrollYRef = useRef(0);
  const scrollX = useSharedValue(0);
  const [firstColumnIndex, setFirstColumnIndex] = useState(0);

  const handleHorizontalScroll = useAnimatedScrollHandler(
    ({ contentOffset }) => {
      const index = Math.floor(contentOffset.x / columnWidth);
      if (index !== Math.floor(scrollX.get() / columnWidth))
        scheduleOnRN(setFirstColumnIndex, index);
      scrollX.set(contentOffset.x);
    },
    [columnWidth],
  );

  const handleVerticalScroll = useCallback((event: NativeSyntheticEvent<NativeScrollEvent>) => {
    scrollYRef.current = event.nativeEvent.contentOffset.y;
  }, []);

  const scroller = useMemo(
    (): GridScroller => ({
      getOffset: () => ({ x: scrollX.get(), y: scrollYRef.current }),
      scrollTo: ({ x, y }) => {
        horizontalRef.current?.scrollTo({ x, animated: false });
        verticalRef.current?.scrollTo({ y, animated: false });
      },
    }),
    [scrollX],
  );

  return {
    verticalRef,
    horizontalRef,
    scrollX,
    firstColumnIndex,
    handleHorizontalScroll,
    handleVerticalScroll,
    scroller,
  };
}
