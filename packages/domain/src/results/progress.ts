import type { ResultStage } from '../reportStage';

/** Counts of parameters. A blank optional one is in none of them. */
export interface Progress {
  total: number;
  filled: number;
  verified: number;
}

export const countProgress = (
  rows: { optional: boolean; filled: boolean; verified: boolean }[],
): Progress => ({
  total: rows.filter(({ optional, filled }) => filled || !optional).length,
  filled: rows.filter(({ filled }) => filled).length,
  verified: rows.filter(({ verified }) => verified).length,
});

/** The stage of one sample, or of a bill's samples together. With no parameters it is pending. */
export function resultStageOf(parts: readonly Progress[]): ResultStage {
  if (parts.every(({ filled }) => filled === 0)) return 'pending';
  if (parts.some(({ filled, total }) => filled < total)) return 'partial';
  return parts.some(({ verified, total }) => verified < total) ? 'complete' : 'verified';
}
