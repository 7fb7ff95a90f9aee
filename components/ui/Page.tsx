import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PAGE_WIDTH, PAGE_MARGIN, SPACE } from '@/constants/metrics';

import { Message } from './Message';

export interface PageProps {
  children: ReactNode;
  /** These three stay in view at the bottom. An error hides a notice. */
  error?: string | null;
  notice?: string | null;
  mainButton?: ReactNode;
  /** An iOS sheet starts below the status bar already. */
  belowStatusBar?: boolean;
}

/** Keeps a screen clear of the status bar and the home bar. */
export function Page(props: PageProps): ReactNode {
  const { children, error, notice, mainButton, belowStatusBar = false } = props;
  const message = error ?? notice ?? null;
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.column,
        { paddingTop: belowStatusBar ? 0 : insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {children}
      {message || mainButton ? (
        <View style={styles.footer}>
          <Message kind={error ? 'error' : 'notice'}>{message}</Message>
          {mainButton}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center' },
  footer: { gap: SPACE.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACE.md },
});
