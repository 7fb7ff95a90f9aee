import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, SPACE } from '@/constants/metrics';
import { useKeyboardReveal } from '@/hooks/use-keyboard-reveal';

import { Page, type PageProps } from './Page';
import { TitleBar } from './TitleBar';

/** The frame of a screen above Today: Back, a title and scrolling sections. */
export function ScrollPage({ title, children, ...page }: PageProps & { title: string }): ReactNode {
  const { scrollRef, contentRef, onScrollLayout } = useKeyboardReveal();
  return (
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
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: PAGE_MARGIN, paddingTop: SPACE.xs },
});
