import { type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/metrics';
import { paletteStyles } from '@/context/palette';
import type { Preset } from '@/domain/records';
import { text } from '@/locales/en';

export interface PresetRowActions {
  onEdit: (preset: Preset) => void;
  onDelete: (preset: Preset) => void;
  /** Resolves to whether the move was saved. */
  onMove: (preset: Preset, places: number) => Promise<boolean>;
}

interface PresetRowProps extends PresetRowActions {
  preset: Preset;
  lifted: boolean;
  onLift: () => void;
}

const SCREEN_READER_ACTIONS = [
  { name: 'moveUp', label: text.presets.moveUp },
  { name: 'moveDown', label: text.presets.moveDown },
  { name: 'delete', label: text.delete },
];

export function PresetRow(props: PresetRowProps): ReactNode {
  const { preset, lifted, onLift, onEdit, onDelete, onMove } = props;
  const styles = useStyles();
  const [swiped, setSwiped] = useState(false);

  const runAction = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void => {
    if (actionName === 'delete') onDelete(preset);
    if (actionName === 'moveUp') void onMove(preset, -1);
    if (actionName === 'moveDown') void onMove(preset, 1);
  };

  return (
    <Swipeable
      containerStyle={styles.slot}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={(_progress, _translation, { close }) => (
        <View style={styles.behind}>
          {/* Left out while covered, where it could be focused but not seen. */}
          {swiped ? (
            <Touchable
              label={text.delete}
              style={styles.delete}
              onPress={() => {
                close();
                onDelete(preset);
              }}
            >
              <AppText variant="smallStrong" tone="onInk">
                {text.delete}
              </AppText>
            </Touchable>
          ) : null}
        </View>
      )}
    >
      <View style={[styles.row, lifted && styles.lifted]}>
        <Touchable
          testID="preset-row"
          label={text.presets.spokenRow(preset)}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={runAction}
          style={styles.words}
          // A browser ends a swipe with a click.
          onPress={() => !swiped && onEdit(preset)}
          onLongPress={() => !swiped && onLift()}
        >
          <AppText variant="strong">{preset.label}</AppText>
          <AppText variant="detail" tone="muted">
            {text.drink.amounts(preset)}
          </AppText>
        </Touchable>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="preset-handle"
          style={styles.handle}
          onPressIn={onLift}
        >
          <Icon name="reorder-three-outline" size={24} tone="muted" />
        </Pressable>
      </View>
    </Swipeable>
  );
}

const useStyles = paletteStyles(({ card, danger, hairline }) => ({
  slot: { marginBottom: SPACE.sm, borderRadius: RADIUS.tile },
  row: { flexDirection: 'row', borderRadius: RADIUS.tile, backgroundColor: card },
  lifted: { backgroundColor: hairline },
  words: { flex: 1, gap: SPACE.xxs, paddingVertical: SPACE.md, paddingLeft: SPACE.lg },
  handle: { width: TOUCH_TARGET + SPACE.sm, alignItems: 'center', justifyContent: 'center' },
  behind: { width: 2 * TOUCH_TARGET, paddingLeft: SPACE.sm },
  delete: { flex: 1, alignItems: 'center', borderRadius: RADIUS.tile, backgroundColor: danger },
}));
