import { REVISION_HEADER, type Report } from '@pathlab/contract';
import { can, checkShareable, type Role } from '@pathlab/domain';

/** The verified report that may leave the lab, or the watermarked one that may not. */
export type Copy = 'verified' | 'preview';

/** What a user can look at, the default first. A preview is offered only where it adds something. */
export function copiesFor(report: Report, roles: readonly Role[]): Copy[] {
  if (report.cancelled) return [];
  const verified = can(roles, 'shareReports') && checkShareable(report).ok;
  const preview = can(roles, 'previewReports') && (!verified || report.filled > report.verified);
  return [...(verified ? ['verified' as const] : []), ...(preview ? ['preview' as const] : [])];
}

export function revisionOf(file: { headers: Record<string, string> }): number | undefined {
  const revision = file.headers[REVISION_HEADER];
  return revision === undefined ? undefined : Number(revision);
}
