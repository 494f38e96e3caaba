import type { Dashboard } from '@pathlab/contract';
import { formatRupees, paise } from '@pathlab/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Card, Row, Text, type DayRange } from '@/components';
import { space, themedStyles } from '@/theme';
import { countOf } from '@/lib/wording';
import { trendBars } from './trendBars';

const PLOT_HEIGHT = 84;

/** What was billed by day, or the number of bills for a role that sees no money. */
export function TrendChart({
  range,
  figures,
}: {
  range: DayRange;
  figures: Dashboard;
}): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<number | null>(null);

  const inRupees = figures.billed !== undefined;
  const points = figures.days.map(({ day, bills, billed }) => ({ day, value: billed ?? bills }));
  const { unit, bars } = trendBars(range, points);
  const values = bars.map(({ value }) => value);
  const highest = Math.max(...values);
  const chosen = touched ?? values.indexOf(highest);
  const written = (value: number): string =>
    inRupees ? formatRupees(paise(value)) : countOf(value, 'bill');
  const title = `${inRupees ? 'Billed' : 'Bills'} by ${unit}`;

  // The bars are too thin to tap one by one, so the whole plot follows the finger.
  const follow = ({ nativeEvent }: GestureResponderEvent): void => {
    const index = Math.floor((nativeEvent.locationX / width) * bars.length);
    if (index >= 0 && index < bars.length) setTouched(index);
  };

  return (
    <Card>
      <Row spread wrap>
        <Text variant="label" color="secondary">
          {title}
        </Text>
        <Text variant="label" tabular testID="chart-reading">
          {bars[chosen]?.label} · {written(values[chosen] ?? 0)}
        </Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${bars.map((bar) => `${bar.label}: ${written(bar.value)}`).join('. ')}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        style={styles.plot}
      >
        {bars.map(({ value }, index) => (
          <View key={index} style={styles.slot}>
            <View
              style={[
                styles.bar,
                { height: (value / Math.max(highest, 1)) * PLOT_HEIGHT },
                index === chosen && styles.chosen,
              ]}
            />
          </View>
        ))}
      </View>
      <Row spread aria-hidden>
        {[bars[0], bars.at(-1)].map((bar, index) => (
          <Text key={index} variant="caption" color="faint">
            {bar?.label}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    height: PLOT_HEIGHT + space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.hairline,
  },
  slot: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  bar: {
    width: '70%',
    maxWidth: 32,
    minHeight: 2,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: palette.accent,
    opacity: 0.5,
  },
  chosen: { opacity: 1 },
}));
