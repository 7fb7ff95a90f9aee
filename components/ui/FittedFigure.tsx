import type { ReactNode } from 'react';

import { TYPE_SCALE } from '@/constants/typography';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { AppText, type AppTextProps } from './AppText';

// In ems, with room to spare for the bold system fonts.
const CHARACTER_WIDTH = 0.58;
const LINE_HEIGHT = 1.2;

interface FittedFigureProps extends AppTextProps {
  variant: 'hero' | 'smallStrong';
  figure: string;
  width: number;
}

/** A figure that shrinks to fit rather than wrap or lose a digit. Its height never changes. */
export function FittedFigure({ figure, width, children, ...props }: FittedFigureProps): ReactNode {
  const { textScale } = usePageMetrics();
  const { size, maxScale = Infinity } = TYPE_SCALE[props.variant];
  const fullSize = size * Math.min(textScale, maxScale);
  const height = Math.ceil(fullSize * LINE_HEIGHT);
  const fontSize = Math.min(fullSize, width / (figure.length * CHARACTER_WIDTH));

  return (
    <AppText {...props} allowFontScaling={false} style={{ fontSize, height, lineHeight: height }}>
      {figure}
      {children}
    </AppText>
  );
}
