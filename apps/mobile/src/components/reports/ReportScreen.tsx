import type { Report } from '@pathlab/contract';
import { checkShareable } from '@pathlab/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Row, Screen, Segments, SwitchRow, Text } from '@/components';
import { ReadFallback, ReadNotice } from '@/components/data';
import { useBranchLabel, useFile, useRead, useSession, type Read } from '@/services';
import { PdfViewer, useZoom } from '../pdf/PdfViewer';
import { ReportBadge } from './ReportBadge';
import { copiesFor, revisionOf, type Copy } from './reportCopies';
import { ReportExits } from './ReportExits';
import { ReportHistory } from './ReportHistory';

const COPY_LABELS: Record<Copy, string> = { verified: 'Verified only', preview: 'Preview' };

function NothingToShow({ report }: { report: Report }): ReactElement {
  const shareable = checkShareable(report);
  return (
    <EmptyState
      icon={report.cancelled ? 'close-circle-outline' : 'hourglass-outline'}
      title={report.cancelled ? 'Bill cancelled' : 'Nothing verified yet'}
      message={shareable.ok ? undefined : shareable.refusal.message}
    />
  );
}

function OpenReport({ report, read }: { report: Report; read: Read<Report> }): ReactElement {
  const [zoom, zoomButton] = useZoom();
  const [wantsLetterhead, setWantsLetterhead] = useState(true);
  const [chosen, setChosen] = useState<Copy>();
  const copies = copiesFor(report, useSession().user.roles);
  const copy = copies.find((offered) => offered === chosen) ?? copies[0];
  const letterhead = wantsLetterhead && report.hasLetterhead;
  const file = useFile(
    'getReportPdf',
    {
      params: { billId: report.billId },
      query: { letterhead: String(letterhead), preview: String(copy === 'preview') },
    },
    { enabled: copy !== undefined },
  );

  // The report is polled and its PDF is not, so the PDF is fetched again when the report moves on.
  const catchUp = useEffectEvent(() => {
    if (copy && file.data && revisionOf(file.data) !== report.revision) void file.refresh();
  });
  useEffect(() => catchUp(), [report.revision, report.filled]);

  const notice = <ReadNotice read={file.data ? file : read} />;
  const header = (
    <>
      <View>
        <Row spread>
          <Text variant="rowTitle" weight="semibold" numberOfLines={1} style={styles.name}>
            {report.patient.name}
          </Text>
          {!report.cancelled && <ReportBadge standing={report} />}
        </Row>
        <ReportHistory report={report} />
      </View>
      {notice}
      {copies.length > 1 && (
        <Segments
          label="Which copy"
          options={copies.map((value) => ({ value, label: COPY_LABELS[value] }))}
          value={copy}
          onChange={setChosen}
        />
      )}
    </>
  );

  const footer = (
    <>
      <SwitchRow
        label="Letterhead"
        hint={
          report.hasLetterhead
            ? undefined
            : 'This lab has none. The owner can add one on the desktop.'
        }
        value={letterhead}
        onChange={setWantsLetterhead}
        disabled={!report.hasLetterhead}
      />
      {copy === 'preview' && (
        <Text variant="note" color="secondary">
          A preview cannot be shared, printed or downloaded.
        </Text>
      )}
      {copy === 'verified' && <ReportExits {...{ report, letterhead }} file={file.data} />}
    </>
  );

  return (
    <Screen
      back
      scroll={false}
      title="Report"
      subtitle={useBranchLabel(report.branchId)}
      actions={copy ? [zoomButton] : []}
      // Zoomed in for reading, the page takes the header's room too.
      pinned={zoom === 1 ? header : notice}
      footer={copy && footer}
    >
      {copy ? <PdfViewer file={file} zoom={zoom} /> : <NothingToShow report={report} />}
    </Screen>
  );
}

export function ReportScreen(): ReactElement {
  const { billId } = useLocalSearchParams<{ billId: string }>();
  const read = useRead('getReport', { params: { billId } });
  const subtitle = useBranchLabel();
  if (read.data) return <OpenReport key={billId} report={read.data} read={read} />;
  return (
    <Screen back scroll={false} title="Report" subtitle={subtitle}>
      <ReadFallback read={read} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
