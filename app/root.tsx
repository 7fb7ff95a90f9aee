import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { StatusBar, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { ToastHost } from '@/components/ui/ToastHost';
import { PaletteProvider, paletteStyles, usePalette } from '@/context/palette';
import { type Services, ServicesContext } from '@/context/services';
import { useLaunch } from '@/hooks/use-launch';
import { text } from '@/locales/en';
import { reportError } from '@/utils/report-error';

import { AppStack } from './stack';

interface RootProps {
  opening: Promise<Services>;
}

export function Root({ opening }: RootProps): ReactNode {
  return (
    <PaletteProvider>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Backdrop>
          <CrashBoundary>
            <WhenOpen opening={opening}>
              <AppStack />
              <ToastHost />
            </WhenOpen>
          </CrashBoundary>
        </Backdrop>
      </SafeAreaProvider>
    </PaletteProvider>
  );
}

function Backdrop({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { scheme, page } = usePalette();
  useEffect(() => void setBackgroundColorAsync(page).catch(reportError), [page]);

  return (
    <View style={styles.backdrop}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}

function WhenOpen({ opening, children }: RootProps & { children: ReactNode }): ReactNode {
  const { services, failure } = useLaunch(opening);
  if (failure) return <FailureNotice {...text.failure[failure]} />;
  return services && <ServicesContext value={services}>{children}</ServicesContext>;
}

const useStyles = paletteStyles(({ page }) => ({ backdrop: { flex: 1, backgroundColor: page } }));
