import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, space, themedStyles, type ColorName, useLargeText } from '@/theme';
import { Icon } from '../basics/Icon';
import { useSurfaces } from '../basics/surfaces';
import { Text } from '../basics/Text';
import { TitledText } from '../basics/TitledText';
import { Touchable } from '../basics/Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  /** A badge or note on the right, under the value. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** Leaves out the hairline, for the last row of a card. */
  last?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  /** Makes a row that can be pressed a checkbox. */
  checked?: boolean;
  'aria-label'?: string;
  testID?: string;
}

export function ListRow(props: Props): ReactElement {
  const { title, subtitle, children, leading, value, valueColor, trailing, onPress, checked } =
    props;
  const styles = useStyles();
  const surfaces = useSurfaces();
  // With large text the figures go under the words, so that no name or number is broken.
  const stacked = useLargeText();
  const end = !!(value || trailing) && (
    <View style={stacked ? styles.below : styles.end}>
      {!!value && (
        <Text variant="money" align="right" color={valueColor}>
          {value}
        </Text>
      )}
      {trailing}
    </View>
  );
  const content = (
    <View style={[surfaces.row, styles.row, !props.last && styles.ruled]}>
      {checked !== undefined && (
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          size={22}
          color={checked ? 'accent' : 'inputEdge'}
        />
      )}
      {leading}
      <TitledText title={title} subtitle={subtitle}>
        {children}
        {stacked && end}
      </TitledText>
      {!stacked && end}
      {props.chevron && <Icon name="chevron-forward" size={16} color="faint" />}
    </View>
  );
  if (!onPress) return <View testID={props.testID}>{content}</View>;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={props['aria-label']}
      testID={props.testID}
      disabled={props.disabled}
      onPress={() => onPress()}
      style={styles.edgeToEdge}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { minHeight: 64 },
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: palette.hairline },
  end: { alignItems: 'flex-end', gap: space.xs, maxWidth: '55%' },
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  edgeToEdge: { marginHorizontal: -GUTTER, paddingHorizontal: GUTTER },
}));
