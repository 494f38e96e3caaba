import type { WorkQueue } from '@pathlab/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, IconButton, Row } from '@/components';
import { useRead } from '@/services';
import { useBench } from './bench';

/** Once a tube is done with: its report, the scanner, or the head of the queue. */
export function NextSample({ queue }: { queue: WorkQueue }): ReactElement {
  const { id, billId, branchId } = useBench().sample;
  // Two, as this one may still head the queue.
  const { data } = useRead('getWorklist', { query: { branchId, queue, limit: 2 } });
  const next = data?.items.find((item) => item.id !== id);
  return (
    <Row>
      <IconButton
        icon="barcode-outline"
        label="Scan the next tube"
        onPress={() => router.replace('/scan')}
      />
      <Button variant="secondary" label="Report" onPress={() => router.push(`/report/${billId}`)} />
      {next ? (
        <Button
          grow
          label="Next sample"
          icon={next.critical ? 'warning' : undefined}
          aria-label={`Next sample: ${next.patient.name}${next.critical ? ', critical' : ''}`}
          onPress={() => router.replace(`/samples/${next.id}`)}
        />
      ) : (
        <Button
          grow
          variant="secondary"
          label="Back to Results"
          onPress={() => router.dismissTo('/results')}
        />
      )}
    </Row>
  );
}
