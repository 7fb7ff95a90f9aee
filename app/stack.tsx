import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { usePalette } from '@/context/palette';
import { useServices } from '@/context/services';
import { useClockWatch } from '@/hooks/use-clock-watch';
import { useOwnershipWatch } from '@/hooks/use-ownership-watch';
import { text } from '@/locales/en';
import { selectToday } from '@/stores/day-selection';
import { reportError } from '@/utils/report-error';

import { CalendarPage } from './calendar';
import { EntryEditPage } from './entry-edit';
import { PresetEditPage } from './preset-edit';
import { PresetsPage } from './presets';
import { RangeSummaryPage } from './range-summary';
import type { Routes } from './routes';
import { SettingsPage } from './settings';
import { TodayPage } from './today';
import { UnlockSheetPage } from './unlock-sheet';

const Stack = createNativeStackNavigator<Routes>();

export function AppStack(): ReactNode {
  const { store } = useServices();
  const { scheme, page } = usePalette();
  const navigation = useNavigationContainerRef<Routes>();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useOwnershipWatch();
  useClockWatch(() => {
    const open = navigation.getCurrentRoute()?.name;
    if (open === 'EntryEdit' || open === 'PresetEdit') return;
    navigation.dispatch(StackActions.popTo('Today', { returnedAt: store.clock().epochMs }));
    selectToday(store).catch(reportError);
  });

  // `getComponent` keeps a screen's code from running until it is opened.
  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{ formatter: () => text.appName }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        <Stack.Screen name="Today" component={TodayPage} />
        <Stack.Screen name="EntryEdit" getComponent={() => EntryEditPage} />
        <Stack.Screen name="Calendar" getComponent={() => CalendarPage} />
        <Stack.Screen name="Presets" getComponent={() => PresetsPage} />
        <Stack.Screen name="PresetEdit" getComponent={() => PresetEditPage} />
        <Stack.Screen name="Settings" getComponent={() => SettingsPage} />
        <Stack.Screen name="RangeSummary" getComponent={() => RangeSummaryPage} />
        <Stack.Screen
          name="UnlockSheet"
          getComponent={() => UnlockSheetPage}
          options={{ presentation: 'modal', animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
