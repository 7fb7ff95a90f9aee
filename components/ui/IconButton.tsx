import type { ReactNode } from 'react';

import { RADIUS } from '@/constants/metrics';
import { paletteStyles } from '@/context/palette';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  /** Leaves out the pill behind the icon. */
  bare?: boolean;
}

export function IconButton({ icon, bare = false, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, !bare && styles.pill]} {...props}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = paletteStyles(({ card, cardShadow }) => ({
  button: { alignItems: 'center', borderRadius: RADIUS.pill },
  pill: { backgroundColor: card, boxShadow: cardShadow },
}));
