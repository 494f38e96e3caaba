import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FindSampleScreen } from '@/components/scan/FindSampleScreen';
import { LinkLabelScreen } from '@/components/scan/LinkLabelScreen';

/** With `link`, a sample's id, the code that is scanned becomes that tube's label, in place of `linked`. */
export default function ScanRoute(): ReactElement {
  const { link, tube, linked } = useLocalSearchParams<{
    link?: string;
    tube?: string;
    linked?: string;
  }>();
  return link ? (
    <LinkLabelScreen sampleId={link} tube={tube} linked={linked} />
  ) : (
    <FindSampleScreen />
  );
}
