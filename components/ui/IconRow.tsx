import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  trailing?: ReactNode;
}

/** The content of one row in a RowGroup. */
export function IconRow({ icon, title, detail, trailing }: IconRowProps): ReactNode {
  const { cramped } = usePageMetrics();
  return (
    <View style={styles.row}>
      {cramped ? null : <Icon name={icon} />}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {detail === undefined ? null : (
          <AppText variant="detail" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.lg },
  words: { flex: 1, gap: SPACE.xxs },
});
