import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { paletteStyles } from '@/context/palette';
import type { Preset } from '@/domain/records';
import { useLog } from '@/hooks/use-log';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { text } from '@/locales/en';
import { isAfterToday } from '@/stores/snapshot';

const MAX_COLUMNS = 3;
// At normal text size, with its gap: enough for "200 ml · 10 %" on one line.
const MIN_COLUMN_WIDTH = 94;
const ROOMY_COLUMN_WIDTH = 108;
const TILE_HEIGHT = 62;

export function PresetGrid({ onLog }: { onLog: (preset: Preset) => void }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const presets = useLog((snapshot) => snapshot.presets);
  const disabled = useLog(isAfterToday);
  const { contentWidth, textScale } = usePageMetrics();

  const room = (contentWidth + SPACE.sm) / textScale;
  const columns = Math.max(1, Math.min(MAX_COLUMNS, Math.floor(room / MIN_COLUMN_WIDTH)));
  // Rounded down, as three exact thirds can add up to more than a row.
  const cell = [styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` as const }];
  const tile = [styles.tile, room / columns >= ROOMY_COLUMN_WIDTH && styles.roomy];

  return (
    <View style={styles.grid}>
      {presets.length === 0 ? (
        <AppText tone="muted" style={styles.empty}>
          {text.today.noPresets}
        </AppText>
      ) : null}
      {presets.map((preset) => (
        <View key={preset.id} style={cell}>
          <Touchable
            testID="preset-tile"
            label={text.drink.spoken(preset)}
            disabled={disabled}
            style={tile}
            onPress={() => onLog(preset)}
          >
            <AppText variant="tile" numberOfLines={3}>
              {preset.label}
            </AppText>
            <AppText variant="caption" tone="muted">
              {text.drink.amounts(preset)}
            </AppText>
          </Touchable>
        </View>
      ))}
      <View style={cell}>
        <Touchable
          label={text.today.custom}
          disabled={disabled}
          style={[tile, styles.custom]}
          onPress={() => navigation.navigate('EntryEdit', {})}
        >
          <Icon name="add" tone="onInk" />
          <AppText variant="tile" tone="onInk">
            {text.today.custom}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = paletteStyles(({ card, cardShadow, ink }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  empty: { width: '100%', padding: SPACE.xs, paddingBottom: SPACE.sm },
  cell: { padding: SPACE.xs },
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    gap: SPACE.xxs,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.xxs,
    borderRadius: RADIUS.tile,
    backgroundColor: card,
    boxShadow: cardShadow,
  },
  roomy: { paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  custom: { alignItems: 'center', paddingLeft: 0, paddingRight: 0, backgroundColor: ink },
}));
