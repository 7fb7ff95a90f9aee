import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconRow } from '@/components/ui/IconRow';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/context/palette';
import type { CsvExport } from '@/hooks/use-csv-export';
import { useUnlocked } from '@/hooks/use-unlock';
import { text } from '@/locales/en';

/** The two features that the unlock adds. */
export function ToolsSection({ busy, startExport }: CsvExport): ReactNode {
  const navigation = useNavigation();
  const { muted } = usePalette();
  const unlocked = useUnlocked();

  const openSheet = (): void => navigation.navigate('UnlockSheet');
  const hint = unlocked ? undefined : text.settings.locked;
  const sign = <Icon name={unlocked ? 'chevron-forward' : 'lock-closed'} size={18} tone="muted" />;

  return (
    <Section title={text.settings.tools}>
      <RowGroup>
        <Touchable
          label={text.settings.exportCsv}
          accessibilityHint={hint}
          aria-busy={busy}
          onPress={unlocked ? startExport : openSheet}
        >
          <IconRow
            icon="share-outline"
            title={text.settings.exportCsv}
            detail={busy ? text.settings.exporting : undefined}
            trailing={busy ? <ActivityIndicator aria-hidden color={muted} /> : sign}
          />
        </Touchable>
        <Touchable
          label={text.range.title}
          accessibilityHint={hint}
          onPress={unlocked ? () => navigation.navigate('RangeSummary') : openSheet}
        >
          <IconRow icon="stats-chart-outline" title={text.range.title} trailing={sign} />
        </Touchable>
      </RowGroup>
    </Section>
  );
}
