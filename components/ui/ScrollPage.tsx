import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN, SPACE } from '@/constants/metrics';
import { useKeyboardReveal } from '@/hooks/use-keyboard-reveal';

import { Page, type PageProps } from './Page';
import { TitleBar } from './TitleBar';

/** The frame of a screen above Today: Back, a title and sections, clear of the keyboard. */
export function ScrollPage({ title, children, ...page }: PageProps & { title: string }): ReactNode {
  const { scrollRef, contentRef, onScrollLayout } = useKeyboardReveal();
  const insets = useSafeAreaInsets();
  return (
    // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Page {...page}>
        <TitleBar title={title} />
        <ScrollView
          ref={scrollRef}
          onLayout={onScrollLayout}
          keyboardShouldPersistTaps="handled"
          // The iOS number pad has no key that closes it.
          keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
          // Lets a browser's arrow keys scroll a page that has no controls.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
        </ScrollView>
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACE.md, padding: PAGE_MARGIN, paddingTop: SPACE.xs },
});
