import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

// Coarse, so that scrolling seldom causes a redraw.
const STEP = 200;

interface ScrollFloor {
  minHeight: number;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Keeps content from shrinking past what is in view, which would pull the page under the thumb. */
export function useScrollFloor(): ScrollFloor {
  const [minHeight, setMinHeight] = useState(0);

  const onScroll: ScrollFloor['onScroll'] = ({ nativeEvent }) => {
    const { contentOffset, layoutMeasurement, contentSize } = nativeEvent;
    const bottom = Math.ceil((contentOffset.y + layoutMeasurement.height) / STEP) * STEP;
    setMinHeight(contentOffset.y > 0 ? Math.min(bottom, contentSize.height) : 0);
  };

  return { minHeight, onScroll };
}
