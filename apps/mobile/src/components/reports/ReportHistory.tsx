import type { Report } from '@pathlab/contract';
import { describeReportEvent, formatInstant, formatRecent } from '@pathlab/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, Icon, IconWell, ListRow, Sheet, Text, Touchable } from '@/components';
import { useToday } from '@/services';
import { space } from '@/theme';
import { EXITS } from '../pdf/ExitButtons';

/** When the report last left the lab, opening onto every time that it did. */
export function ReportHistory({ report }: { report: Report }): ReactElement {
  const [open, setOpen] = useState(false);
  const today = useToday();
  const { events } = report;
  const [last] = events;
  const summary = last
    ? `${describeReportEvent(last)} · ${formatRecent(last.at, today)}`
    : 'Not printed or shared yet';
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.line}>
        <Icon name="time-outline" size={16} color="secondary" />
        <Text variant="note" color="secondary" style={styles.summary}>
          {summary}
        </Text>
        <Text variant="label" weight="semibold" color="accent">
          History
        </Text>
      </Touchable>
      <Sheet
        visible={open}
        onClose={() => setOpen(false)}
        title="History"
        subtitle={report.billNumber}
      >
        {!last && <EmptyState icon="time-outline" title="This report has not left the lab" />}
        {events.map((event, index) => (
          <ListRow
            key={event.id}
            leading={<IconWell name={EXITS[event.kind].icon} color="purple" />}
            title={describeReportEvent(event)}
            subtitle={`${formatInstant(event.at)} · ${event.userName}`}
            last={index === events.length - 1}
          >
            {event.revision !== report.revision && (
              <Text variant="note" color="amber">
                The report has changed since
              </Text>
            )}
          </ListRow>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  summary: { flex: 1 },
});
