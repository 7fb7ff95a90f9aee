import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { BUTTON_HEIGHT, MAX_PAGE_WIDTH, PAGE_MARGIN, RADIUS, SPACE } from '@/constants/metrics';
import { paletteStyles } from '@/context/palette';
import { useScreenReader } from '@/hooks/use-screen-reader';
import { text } from '@/locales/en';
import { dismissToast, type ToastContent } from '@/utils/toast';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_SCREEN_READER_MS = 20_000;
// No slide: Undo is in place at once, and no animation competes with the next tap.
const INSTANT = { type: 'timing', duration: 0 } as const;

// The library keeps a hidden toast mounted, where its Undo could still be reached.
const config: ToastConfig = {
  app: ({ isVisible, props }: ToastConfigParams<ToastContent>) => (
    <LiveRegion>{isVisible ? <ToastCard content={props} /> : null}</LiveRegion>
  ),
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const screenReader = useScreenReader();
  return (
    <Toast
      config={config}
      type="app"
      position="bottom"
      bottomOffset={insets.bottom + SPACE.md}
      swipeable={false}
      avoidKeyboard={false}
      animationConfig={INSTANT}
      visibilityTime={screenReader ? VISIBLE_WITH_SCREEN_READER_MS : VISIBLE_MS}
    />
  );
}

function LiveRegion({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View role="status" style={styles.region}>
      {children}
    </View>
  );
}

function ToastCard({ content }: { content: ToastContent }): ReactNode {
  const styles = useStyles();
  const { message, details, onUndo } = content;

  // Keyed on the object, so the same drink twice is spoken twice.
  useEffect(() => {
    const lines = [content.message, ...content.details];
    if (content.onUndo) lines.push(text.toast.undoAvailable);
    AccessibilityInfo.announceForAccessibility(lines.join('. '));
  }, [content]);

  const undo = (): void => {
    dismissToast();
    onUndo?.();
  };
  return (
    <View testID="toast" style={styles.toast}>
      <View style={styles.words}>
        <AppText variant="small" tone="onInk">
          {message}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="smallest" tone="onInk">
            {detail}
          </AppText>
        ))}
      </View>
      {onUndo ? (
        <Touchable label={text.toast.undo} style={styles.undo} onPress={undo}>
          <AppText variant="smallStrong" tone="onInk" style={styles.undoLabel}>
            {text.toast.undo}
          </AppText>
        </Touchable>
      ) : null}
    </View>
  );
}

const useStyles = paletteStyles(({ ink }) => ({
  region: { width: '100%', maxWidth: MAX_PAGE_WIDTH, paddingHorizontal: PAGE_MARGIN },
  toast: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: ink,
  },
  words: { flex: 1, justifyContent: 'center', paddingVertical: SPACE.sm },
  undo: { paddingHorizontal: SPACE.lg },
  undoLabel: { textDecorationLine: 'underline' },
}));
