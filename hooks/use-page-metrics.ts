import { useWindowDimensions } from 'react-native';

import { BROWSER_TEXT_SCALE } from '@/constants/browser-text-scale';
import { MAX_PAGE_WIDTH, PAGE_MARGIN } from '@/constants/metrics';

export interface PageMetrics {
  /** The width between the page margins. */
  contentWidth: number;
  textScale: number;
  /** Text is so large for this width that things side by side must stack. */
  cramped: boolean;
}

export function usePageMetrics(): PageMetrics {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_PAGE_WIDTH) - 2 * PAGE_MARGIN;
  const textScale = fontScale * BROWSER_TEXT_SCALE;
  return { contentWidth, textScale, cramped: contentWidth / textScale < 260 };
}
