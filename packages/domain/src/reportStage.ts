export const RESULT_STAGES = ['pending', 'partial', 'complete', 'verified'] as const;
export type ResultStage = (typeof RESULT_STAGES)[number];

export const REPORT_STAGES = [...RESULT_STAGES, 'shared'] as const;
export type ReportStage = (typeof REPORT_STAGES)[number];

export interface ReportProgress {
  resultStage: ResultStage;
  /** Rises whenever the report that can be shared would read differently. */
  reportRevision: number;
  /** The revision that last left the lab. */
  sentRevision: number | null;
}

export interface ReportStanding {
  stage: ReportStage;
  /** What went out was only part of the report. */
  interim: boolean;
  /** The report has changed since it went out. */
  sendAgain: boolean;
}

export function reportStanding(progress: ReportProgress): ReportStanding {
  const shared = progress.sentRevision === progress.reportRevision;
  return {
    stage: shared ? 'shared' : progress.resultStage,
    interim: shared && progress.resultStage !== 'verified',
    sendAgain: !shared && progress.sentRevision !== null,
  };
}
