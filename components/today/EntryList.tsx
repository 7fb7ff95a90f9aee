import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, PAGE_MARGIN, SPACE } from '@/constants/metrics';
import type { Entry } from '@/domain/records';
import { useLog } from '@/hooks/use-log';
import { useScrollFloor } from '@/hooks/use-scroll-floor';
import { selectedDate } from '@/stores/snapshot';

import { EntryRow } from './EntryRow';

// Holding the first row still would scroll the grid away from under the thumb.
const NO_ANCHORING = { disabled: true };

const NO_ENTRIES: Entry[] = [];

const renderEntry = ({ item }: { item: Entry }): ReactElement => <EntryRow {...item} />;

interface EntryListProps {
  header: ReactElement;
  /** Each new value brings the top of the page back into view. */
  returnedAt: number | undefined;
}

/**
 * Scrolls the whole of Today. Rows are keyed by position: keyed by id, a new first row would
 * come last for a keyboard or a screen reader.
 */
export function EntryList({ header, returnedAt }: EntryListProps): ReactNode {
  // The total and the toast are drawn first, and a burst of taps draws the rows once.
  const entries = useDeferredValue(useLog((snapshot) => snapshot.entries));
  // A browser measures a covered screen's rows as 0 high, and the list would mount them all.
  const covered = !useIsFocused() && Platform.OS === 'web';

  const { minHeight, onScroll } = useScrollFloor();

  const list = useRef<FlashListRef<Entry>>(null);
  const date = useLog(selectedDate);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [date, returnedAt]);

  return (
    <FlashList
      ref={list}
      data={covered ? NO_ENTRIES : entries}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_ANCHORING}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { minHeight }]}
      onScroll={onScroll}
    />
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of the toast.
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: BUTTON_HEIGHT + SPACE.xl },
});
