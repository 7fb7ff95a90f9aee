import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, PAGE_MARGIN, SPACE } from '@/constants/metrics';
import type { Entry } from '@/domain/records';
import { useLog } from '@/hooks/use-log';

import { EntryRow } from './EntryRow';

// Holding the first row still would scroll the grid away from under the thumb.
const NO_ANCHORING = { disabled: true };

const NO_ENTRIES: Entry[] = [];

const renderEntry = ({ item }: { item: Entry }): ReactElement => <EntryRow {...item} />;

/**
 * Scrolls the whole of Today. Rows are keyed by position: keyed by id, a new first row would
 * come last for a keyboard or a screen reader.
 */
export function EntryList({ header }: { header: ReactElement }): ReactNode {
  // The total and the toast are drawn first, and a burst of taps draws the rows once.
  const entries = useDeferredValue(useLog((snapshot) => snapshot.entries));
  // A browser measures a covered screen's rows as 0 high, and the list would mount them all.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <FlashList
      data={covered ? NO_ENTRIES : entries}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_ANCHORING}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of the toast.
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: BUTTON_HEIGHT + SPACE.xl },
});
