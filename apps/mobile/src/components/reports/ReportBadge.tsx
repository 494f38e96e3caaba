import { describeStanding, type ReportStage, type ReportStanding } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components';
import type { Tone } from '@/theme';

export const STAGE_TONES: Record<ReportStage, Tone> = {
  pending: 'grey',
  partial: 'amber',
  complete: 'blue',
  verified: 'green',
  shared: 'purple',
};

export function ReportBadge({ standing }: { standing: ReportStanding }): ReactElement {
  return <Badge label={describeStanding(standing)} tone={STAGE_TONES[standing.stage]} />;
}
