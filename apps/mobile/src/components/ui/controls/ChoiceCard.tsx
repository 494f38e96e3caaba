import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from '@/lib/haptics';
import { space } from '@/theme';
import { Icon, type IconName } from '../basics/Icon';
import { IconWell } from '../basics/IconWell';
import { useSurfaces } from '../basics/surfaces';
import { TitledText } from '../basics/TitledText';
import { Touchable } from '../basics/Touchable';

interface Props {
  title: string;
  /** What choosing it will do. */
  subtitle?: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** One of a few choices that each need a sentence. */
export function ChoiceCard({
  title,
  subtitle,
  icon,
  selected,
  onPress,
  disabled,
}: Props): ReactElement {
  const surfaces = useSurfaces();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={[surfaces.card, surfaces.row, styles.card, selected && surfaces.chosen]}
    >
      {icon && <IconWell name={icon} color={selected ? 'accent' : 'grey'} />}
      <TitledText title={title} subtitle={subtitle} />
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={selected ? 'accent' : 'inputEdge'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 64, paddingHorizontal: space.md, borderWidth: 1 },
});
