import type { ReactElement } from 'react';
import { TOUCH_TARGET, corner, themedStyles } from '@/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

const INK = { primary: 'onAccent', secondary: 'text', quiet: 'secondary' } as const;

export interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof INK;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.target}
      face={[styles.face, styles[variant]]}
    >
      <Icon name={icon} size={22} color={INK[variant]} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((palette) => ({
  target: { ...centred, width: TOUCH_TARGET, borderRadius: corner.round },
  face: { ...centred, width: 40, height: 40, borderRadius: corner.round },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.raised },
  quiet: {},
}));
