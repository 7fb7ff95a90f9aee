import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Message } from '@/components/ui/Message';
import { PAGE_MARGIN } from '@/constants/metrics';
import { text } from '@/locales/en';
import { reportError } from '@/utils/report-error';

import type * as ListModule from './PresetList';

/** Metro's way to fetch a split bundle without running it. */
declare function __prefetchImport(path: string): void;

/** Lets Presets open at once, and after the connection has gone. */
export function prefetchPresetList(): void {
  __prefetchImport('./PresetList');
}

/** The gesture libraries are as large as the rest of the app, so a browser gets them later. */
export function DeferredPresetList(props: ListModule.PresetListProps): ReactNode {
  const [loaded, setLoaded] = useState<typeof ListModule | 'failed'>();

  useEffect(() => {
    import('./PresetList').then(setLoaded, (error: unknown) => {
      reportError(error);
      setLoaded('failed');
    });
  }, []);

  if (typeof loaded === 'object') return <loaded.PresetList {...props} />;
  return (
    <View style={styles.room}>
      <Message>{loaded === 'failed' ? text.presets.notLoaded : null}</Message>
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, padding: PAGE_MARGIN } });
