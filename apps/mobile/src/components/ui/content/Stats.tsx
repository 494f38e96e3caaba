import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { CONTENT_WIDTH, space, type ColorName, type typeScale } from '@/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Row } from '../basics/Stack';
import { useSurfaces } from '../basics/surfaces';
import { Note } from '../basics/Note';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface FigureProps {
  label: string;
  value: string;
  caption?: string;
  color?: ColorName;
  icon?: IconName;
  onPress?: () => void;
  /** For a tile with a whole row to itself, whose figure need not shrink. */
  wide?: boolean;
  testID?: string;
}

/** The one figure that a page is about. */
export function HeroFigure(props: FigureProps): ReactElement {
  return <Figure {...props} hero />;
}

export function StatTile(props: FigureProps): ReactElement {
  return <Figure {...props} hero={false} />;
}

/** A figure is never cut short: lakhs and crores step down a size to fit a 360-wide phone. */
function sizeFor({ length }: string, hero: boolean): keyof typeof typeScale {
  if (hero) return length <= 12 ? 'hero' : 'title';
  if (length <= 9) return 'figure';
  return length <= 12 ? 'barTitle' : 'money';
}

function Figure(props: FigureProps & { hero: boolean }): ReactElement {
  const { label, value, caption, color, icon, onPress, testID, hero } = props;
  const surfaces = useSurfaces();
  const style = hero ? styles.hero : [surfaces.card, styles.tile];
  const content = (
    <>
      <Row gap="xs">
        {icon && <Icon name={icon} size={14} />}
        <Text variant="label" color="secondary" style={!hero && styles.label}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-forward" size={14} color="faint" />}
      </Row>
      <Text
        variant={props.wide ? 'figure' : sizeFor(value, hero)}
        tabular
        color={color}
        {...(hero && { maxFontSizeMultiplier: 1.1 })}
        style={!hero && styles.value}
      >
        {value}
      </Text>
      <Note text={caption} />
    </>
  );
  const shared = { style, testID, children: content };
  if (!onPress) return <View {...shared} />;
  const spoken = [label, value, caption].filter(Boolean).join(', ');
  return <Touchable {...shared} aria-label={spoken} onPress={() => onPress()} />;
}

/** Tiles two to a row: up to four in a wide window, and one with large text. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, CONTENT_WIDTH) / fontScale;
  const tiles = Children.toArray(children);
  const whenWide = tiles.length % 3 === 0 ? 3 : 4;
  const perRow = room >= 680 ? whenWide : room >= 340 ? 2 : 1;
  return (
    <View style={styles.grid}>
      {tiles.map((tile, index) => (
        <View key={index} style={[styles.cell, { flexBasis: `${Math.floor(100 / perRow)}%` }]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, paddingVertical: space.xs },
  tile: { flexGrow: 1, gap: space.xs, padding: space.md },
  label: { flex: 1 },
  value: { lineHeight: 30 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { flexGrow: 1, padding: space.xs },
});
