import type { BillSample } from '@pathlab/contract';
import { router } from 'expo-router';

export const openLabelLinking = ({ id, label }: Pick<BillSample, 'id' | 'label'>): void =>
  router.push({ pathname: '/scan', params: { link: id, linked: label ?? undefined } });
