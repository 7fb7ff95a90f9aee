import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/context/palette';

const STROKE = 1.75;

/** The symbol of an alcohol-free day. */
export function FreeDayMark({ size = 12 }: { size?: number }): ReactNode {
  const { ink } = usePalette();
  const centre = size / 2;
  return (
    <Svg aria-hidden testID="free-day-mark" width={size} height={size}>
      <Circle
        cx={centre}
        cy={centre}
        r={centre - STROKE / 2}
        stroke={ink}
        strokeWidth={STROKE}
        fill="none"
      />
    </Svg>
  );
}
