import type { ReactNode } from 'react';

import { BUTTON_HEIGHT, RADIUS, SPACE } from '@/constants/metrics';
import { usePalette } from '@/context/palette';
import { ALL_DATES } from '@/domain/dates';

import { typeStyle } from './AppText';
import type { DateTimeInputProps } from './date-time-input';

/** The browser's own date or time input. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, label, testID, value, latestDate = ALL_DATES.to, onChange } = props;
  const { scheme, page, hairline, ink } = usePalette();
  return (
    <input
      type={mode}
      aria-label={label}
      data-testid={testID}
      value={value}
      max={mode === 'date' ? latestDate : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: BUTTON_HEIGHT,
        paddingInline: SPACE.sm,
        border: `1px solid ${hairline}`,
        borderRadius: RADIUS.input,
        background: page,
        color: ink,
        colorScheme: scheme,
        fontFamily: '-apple-system, "Segoe UI", Roboto, sans-serif',
        fontSize: typeStyle('body').fontSize,
      }}
    />
  );
}
