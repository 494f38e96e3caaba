import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SampleScreen } from '@/components/results/SampleScreen';

export default function SampleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SampleScreen key={id} id={id} />;
}
