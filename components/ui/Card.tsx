import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/metrics';
import { paletteStyles } from '@/context/palette';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...props} />;
}

/** A card of rows, with a hairline between each two. */
export function RowGroup({ children, ...props }: Omit<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.surface} {...props}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={[styles.row, index > 0 && styles.divided]}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = paletteStyles(({ card, cardShadow, hairline }) => ({
  surface: { borderRadius: RADIUS.card, backgroundColor: card, boxShadow: cardShadow },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  row: { marginHorizontal: SPACE.lg },
  divided: { borderTopWidth: 1, borderTopColor: hairline },
}));
