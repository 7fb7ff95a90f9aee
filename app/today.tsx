import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { prefetchPresetList } from '@/components/presets/DeferredPresetList';
import { DayCard } from '@/components/today/DayCard';
import { DayStepper } from '@/components/today/DayStepper';
import { EntryList } from '@/components/today/EntryList';
import { MarkControl } from '@/components/today/MarkControl';
import { PresetGrid } from '@/components/today/PresetGrid';
import { TodayHeader } from '@/components/today/TodayHeader';
import { Page } from '@/components/ui/Page';
import { SPACE } from '@/constants/metrics';
import { useTodayActions } from '@/hooks/use-today-actions';
import { dismissToast } from '@/utils/toast';

import type { RouteProps } from './routes';

export function TodayPage({ navigation, route }: RouteProps<'Today'>): ReactNode {
  const { error, log, step, returnToToday, mark, unmark } = useTodayActions();

  useEffect(() => {
    hideSplash();
    prefetchPresetList();
  }, []);
  // Elsewhere the toast would cover the screen's main button.
  useEffect(() => navigation.addListener('blur', dismissToast), [navigation]);

  return (
    <Page error={error}>
      <EntryList
        returnedAt={route.params?.returnedAt}
        header={
          <View style={styles.sections}>
            <View style={styles.top}>
              <TodayHeader />
              <DayStepper onStep={step} onReturnToToday={returnToToday} />
              <DayCard />
            </View>
            <PresetGrid onLog={log} />
            <MarkControl onMark={mark} onUnmark={unmark} />
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.md, paddingBottom: SPACE.md },
  top: { gap: SPACE.xs },
});
