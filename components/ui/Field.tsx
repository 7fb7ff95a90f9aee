import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACE } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { AppText } from './AppText';
import { Message } from './Message';

interface FieldProps {
  label: string;
  error: string | null;
  children: ReactNode;
}

/** A muted label over an input, with its error beneath. */
export function Field({ label, error, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      {/* The input carries the same name. */}
      <AppText aria-hidden variant="detail" tone="muted">
        {label}
      </AppText>
      {children}
      <Message>{error}</Message>
    </View>
  );
}

/** Two things side by side, or stacked when text is large. */
export function Pair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const { cramped } = usePageMetrics();
  return (
    <View style={[styles.pair, !cramped && styles.sideBySide]}>
      <View style={!cramped && styles.half}>{children[0]}</View>
      <View style={!cramped && styles.half}>{children[1]}</View>
    </View>
  );
}

export function inputBox({ page, hairline, ink }: Palette): TextStyle {
  return {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: hairline,
    backgroundColor: page,
    color: ink,
  };
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  pair: { gap: SPACE.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
