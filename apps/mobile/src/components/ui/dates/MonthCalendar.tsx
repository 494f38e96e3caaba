import dayjs from 'dayjs';
import { createContext, use, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
// The package's index would bring in its agenda and timeline too, with Moment and a second list view.
import Calendar from 'react-native-calendars/src/calendar';
import { haptics } from '@/lib/haptics';
import { corner, space, themedStyles, tint } from '@/theme';
import { Row } from '../basics/Stack';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { IconButton } from '../controls/IconButton';
import type { DayRange } from './dayRange';

interface Props {
  range: DayRange;
  /** The lab's day, which may not be the phone's. Later days cannot be picked. */
  today: string;
  onPick: (day: string) => void;
}

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const BARE = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {} },
};

// The calendar memoises its cells, so they read the selection from here and not from props.
const Selection = createContext<Props | null>(null);

/** One month. The library lays out the weeks; the heading and cells are ours, for size and labels. */
export function MonthCalendar(props: Props): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(dayjs(props.range.to).startOf('month'));
  return (
    <View>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="quiet"
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <Text variant="rowTitle" weight="semibold" aria-live="polite">
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="quiet"
          disabled={!month.isBefore(props.today, 'month')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </Row>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            variant="caption"
            color="faint"
            align="center"
            maxFontSizeMultiplier={1.5}
            style={styles.weekday}
          >
            {name}
          </Text>
        ))}
      </View>
      <View style={styles.weeks}>
        <Selection value={props}>
          <Calendar
            initialDate={month.format('YYYY-MM-DD')}
            firstDay={1}
            hideExtraDays
            customHeader={NoHeader}
            dayComponent={DayCell}
            theme={BARE}
          />
        </Selection>
      </View>
    </View>
  );
}

function NoHeader(): null {
  return null;
}

function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const styles = useStyles();
  const selection = use(Selection);
  if (!date || !selection) return null;

  const { range, today, onPick } = selection;
  const day = date.dateString;
  const isEnd = day === range.from || day === range.to;
  const inRange = day >= range.from && day <= range.to;
  return (
    <Touchable
      aria-label={dayjs(day).format('D MMMM YYYY') + (inRange ? ', selected' : '')}
      disabled={day > today}
      onPress={() => {
        haptics.select();
        onPick(day);
      }}
      style={styles.cell}
      face={[styles.face, inRange && styles.inRange, isEnd && styles.end]}
    >
      <Text
        tabular
        maxFontSizeMultiplier={1.5}
        weight={isEnd || day === today ? 'bold' : 'regular'}
        color={isEnd ? 'onAccent' : day === today ? 'accent' : 'text'}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  weekdays: { flexDirection: 'row', paddingVertical: space.xs },
  weekday: { flex: 1 },
  // Room for six weeks, so that the month's arrows stay under the thumb.
  weeks: { minHeight: 6 * 48 },
  cell: { alignSelf: 'stretch', padding: 2 },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: corner.card },
  inRange: { backgroundColor: tint(palette.accent) },
  end: { backgroundColor: palette.accent },
}));
