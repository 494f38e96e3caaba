import { NOT_PERFORMED, type Entry } from '@pathlab/domain';

/** "5.1 mmol/L", or "Not performed: Clotted sample". */
export function stateValue({ value, reason }: Entry, unit = ''): string {
  if (reason) return `${value}: ${reason}`;
  return value === NOT_PERFORMED ? value : `${value} ${unit}`.trim();
}
