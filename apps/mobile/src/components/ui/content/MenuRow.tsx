import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Icon, type IconName } from '../basics/Icon';
import { IconWell } from '../basics/IconWell';
import { useSurfaces } from '../basics/surfaces';
import { TitledText } from '../basics/TitledText';
import { Touchable } from '../basics/Touchable';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  danger?: boolean;
  /** Left out, the row only shows a state. */
  onPress?: () => void;
}

export function MenuRow({ icon, title, subtitle, danger, onPress }: Props): ReactElement {
  const surfaces = useSurfaces();
  const style = [surfaces.card, surfaces.row, styles.row];
  const content = (
    <>
      <IconWell name={icon} color={danger ? 'red' : 'accent'} />
      <TitledText title={title} subtitle={subtitle} color={danger ? 'red' : 'text'} />
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      {!danger && <Icon name="chevron-forward" size={16} color="faint" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 64, paddingHorizontal: space.md } });
