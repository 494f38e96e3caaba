import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FailedState, type IconButtonProps } from '@/components';
import { ReadFallback } from '@/components/data';
import type { Read } from '@/services';
import { sameBytes, type Pdf } from '@/services/pdfs/pdf';
import { themedStyles } from '@/theme';
import { PdfPages } from './PdfPages';

/** Brings an A4 page's print to about the size of the app's own text. */
const READING_ZOOM = 2;

/** The zoom, and the header button that changes it. */
export function useZoom(): [zoom: number, button: IconButtonProps] {
  const [close, setClose] = useState(false);
  const onPress = (): void => setClose(!close);
  return close
    ? [READING_ZOOM, { icon: 'contract-outline', label: 'Fit to width', onPress }]
    : [1, { icon: 'expand-outline', label: 'Zoom in', onPress }];
}

function Document({ latest, zoom }: { latest: Pdf; zoom: number }): ReactElement {
  const styles = useStyles();
  const [pdf, setPdf] = useState(latest);
  const [failed, setFailed] = useState<Pdf>();
  // A reload that brings the same file must not lose the reader's place.
  if (!sameBytes(pdf, latest)) setPdf(latest);

  if (failed === pdf) {
    return (
      <FailedState
        title="Could not show this PDF"
        message="Check the connection and the phone's free space."
        onRetry={() => setFailed(undefined)}
      />
    );
  }
  return (
    <View style={styles.desk}>
      <PdfPages pdf={pdf} zoom={zoom} onError={() => setFailed(pdf)} />
    </View>
  );
}

export function PdfViewer({ file, zoom }: { file: Read<Pdf>; zoom: number }): ReactElement {
  return file.data ? <Document latest={file.data} zoom={zoom} /> : <ReadFallback read={file} />;
}

const useStyles = themedStyles((palette) => ({
  desk: { flex: 1, backgroundColor: palette.raised },
}));
