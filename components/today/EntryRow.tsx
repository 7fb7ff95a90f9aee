import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { paletteStyles } from '@/context/palette';
import type { Entry } from '@/domain/records';
import { text } from '@/locales/en';

export function EntryRow(entry: Entry): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      testID="entry-row"
      label={text.today.spokenEntry(entry)}
      style={styles.row}
      onPress={() => navigation.navigate('EntryEdit', { entryId: entry.id })}
    >
      <View style={styles.line}>
        <AppText variant="strong" style={styles.words}>
          {entry.label}
        </AppText>
        <AppText testID="entry-grams" variant="strong">
          {text.grams(entry.grams)}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="detail" tone="muted" style={styles.words}>
          {text.drink.amounts(entry)}
        </AppText>
        <AppText variant="detail" tone="muted">
          {entry.time}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = paletteStyles(({ card }) => ({
  row: {
    gap: SPACE.xs,
    marginBottom: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: card,
  },
  line: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1 },
}));
