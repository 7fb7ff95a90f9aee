import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { TestPurchaseNote } from '@/components/unlock/TestPurchaseNote';
import { useUnlock } from '@/hooks/use-unlock';
import { text } from '@/locales/en';

import type { RouteProps } from './routes';

export function UnlockSheetPage({ navigation }: RouteProps<'UnlockSheet'>): ReactNode {
  const unlock = useUnlock();
  const words = text.unlock;

  useEffect(() => {
    if (unlock.unlocked) navigation.goBack();
  }, [unlock.unlocked, navigation]);

  return (
    <ScrollPage
      title={words.title}
      belowStatusBar={Platform.OS === 'ios'}
      error={unlock.error}
      notice={unlock.notice}
    >
      <RowGroup>
        <IconRow icon="share-outline" title={words.exportFeature} detail={words.exportDetail} />
        <IconRow icon="stats-chart-outline" title={words.rangeFeature} detail={words.rangeDetail} />
      </RowGroup>
      <Card>
        <AppText testID="unlock-price" variant="figure">
          {unlock.priceText}
        </AppText>
        <AppText tone="muted">{words.payOnce}</AppText>
        <Button kind="main" label={words.buy} disabled={unlock.busy} onPress={unlock.buy} />
        <Button label={words.restore} disabled={unlock.busy} onPress={unlock.restore} />
        <TestPurchaseNote />
      </Card>
    </ScrollPage>
  );
}
