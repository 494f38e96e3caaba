export const FLAGS = ['normal', 'low', 'high', 'critical', 'abnormal', 'unassessed'] as const;
export type Flag = (typeof FLAGS)[number];

export const FLAG_LABELS: Record<Flag, string> = {
  normal: 'Normal',
  low: 'Low',
  high: 'High',
  critical: 'Critical',
  abnormal: 'Abnormal',
  unassessed: 'Not assessed',
};

export const isAbnormal = (flag: Flag): boolean => flag !== 'normal' && flag !== 'unassessed';
