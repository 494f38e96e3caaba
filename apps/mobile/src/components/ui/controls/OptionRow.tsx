import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from '@/lib/haptics';
import { GUTTER } from '@/theme';
import { Icon, type IconName } from '../basics/Icon';
import { useSurfaces } from '../basics/surfaces';
import { TitledText } from '../basics/TitledText';
import { Touchable } from '../basics/Touchable';

interface Props {
  label: string;
  subtitle?: string;
  icon?: IconName;
  /** Given, the row is a choice with a tick; left out, an action. */
  selected?: boolean;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A row of a sheet. */
export function OptionRow({
  label,
  subtitle,
  icon,
  selected,
  danger,
  disabled,
  onPress,
}: Props): ReactElement {
  const surfaces = useSurfaces();
  const ink = danger ? 'red' : selected ? 'accent' : undefined;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={[surfaces.row, styles.row]}
    >
      {icon && <Icon name={icon} color={ink} />}
      <TitledText title={label} subtitle={subtitle} color={ink} />
      {selected && <Icon name="checkmark" color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -GUTTER, paddingHorizontal: GUTTER },
});
