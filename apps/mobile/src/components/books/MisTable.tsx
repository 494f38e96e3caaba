import type { ApiReply, MisFigures } from '@pathlab/contract';
import { formatDay } from '@pathlab/domain';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, SectionLabel, Text } from '@/components';
import { space, themedStyles } from '@/theme';
import { MIS_COLUMNS } from './misColumns';

/** The headings come again after this many days, so that one set is always in view. */
const DAYS_PER_HEADING = 10;

interface TableRow {
  kind: 'heading' | 'day' | 'total';
  name: string;
  cells: string[];
}

const HEADING: TableRow = {
  kind: 'heading',
  name: 'Day',
  cells: MIS_COLUMNS.map(({ label }) => label),
};

function tableRows({ days, totals }: ApiReply<'getMis'>): TableRow[] {
  const cellsOf = (figures: MisFigures): string[] => MIS_COLUMNS.map(({ read }) => read(figures));
  return [
    ...days.flatMap((figures, index): TableRow[] => [
      ...(index % DAYS_PER_HEADING === 0 ? [HEADING] : []),
      { kind: 'day', name: formatDay(figures.day, 'ddd D'), cells: cellsOf(figures) },
    ]),
    { kind: 'total', name: 'Total', cells: cellsOf(totals) },
  ];
}

const spoken = ({ name, cells }: TableRow): string =>
  `${name}: ${cells.map((text, column) => `${HEADING.cells[column]} ${text}`).join(', ')}`;

/**
 * The days stay put while the figures scroll sideways. It is laid out column by column, so that each
 * is as wide as its longest figure, and a screen reader gets a whole row from its day.
 */
export function MisTable(mis: ApiReply<'getMis'>): ReactElement {
  const styles = useStyles();
  const rows = tableRows(mis);
  const [room, setRoom] = useState(0);
  const [width, setWidth] = useState(0);
  const hint = width > room + 1 && (
    <Text variant="caption" color="faint">
      Swipe for more columns
    </Text>
  );
  return (
    <>
      <SectionLabel trailing={hint}>By day</SectionLabel>
      <Card rows style={styles.table}>
        <View style={styles.days}>
          {rows.map((row, index) => (
            <View
              key={index}
              accessible
              role="group"
              aria-hidden={row === HEADING}
              aria-label={spoken(row)}
            >
              <Cell kind={row.kind} text={row.name} />
            </View>
          ))}
        </View>
        <ScrollView
          horizontal
          onLayout={(event) => setRoom(event.nativeEvent.layout.width)}
          onContentSizeChange={setWidth}
          tabIndex={0}
          contentContainerStyle={styles.grow}
        >
          {HEADING.cells.map((label, column) => (
            <View key={label} aria-hidden style={styles.grow}>
              {rows.map(({ kind, cells }, index) => (
                <Cell key={index} kind={kind} text={cells[column]} align="right" />
              ))}
            </View>
          ))}
        </ScrollView>
      </Card>
    </>
  );
}

function Cell(props: { kind: TableRow['kind']; text?: string; align?: 'right' }): ReactElement {
  const { kind, text, align } = props;
  const styles = useStyles();
  return (
    <View style={[styles.cell, kind === 'day' ? styles.ruled : styles.shaded]}>
      <Text
        tabular
        numberOfLines={1}
        align={align}
        variant={kind === 'heading' ? 'label' : 'body'}
        weight={kind === 'total' ? 'semibold' : undefined}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  table: { flexDirection: 'row', paddingHorizontal: 0 },
  days: { borderRightWidth: StyleSheet.hairlineWidth, borderRightColor: palette.hairline },
  grow: { flexGrow: 1 },
  cell: { paddingHorizontal: space.md, paddingVertical: space.sm },
  shaded: { backgroundColor: palette.raised },
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: palette.hairline },
}));
