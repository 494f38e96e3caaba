import type { Entry } from '@pathlab/domain';

export const joinParts = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** "5.1 mmol/L", or "Not performed: Clotted sample". */
export function stateValue({ value, reason }: Entry, unit = ''): string {
  return reason ? `${value}: ${reason}` : `${value} ${unit}`.trim();
}
