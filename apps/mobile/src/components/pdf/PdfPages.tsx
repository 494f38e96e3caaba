import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import NativePdf from 'react-native-pdf';
import { LoadingState } from '@/components';
import type { Pdf } from '@/services/pdfs/pdf';
import { writePlainCopy } from '@/services/pdfs/plainCopies';
import { space } from '@/theme';

export interface PdfPagesProps {
  pdf: Pdf;
  /** 1 fits the page to the screen's width. */
  zoom: number;
  onError: () => void;
}

const FIT_WIDTH = 0;
const MAX_ZOOM = 4;

export function PdfPages({ pdf, zoom, onError }: PdfPagesProps): ReactElement {
  const [shown, setShown] = useState<{ pdf: Pdf; uri: string }>();
  const fail = useEffectEvent(onError);

  // The unencrypted file lasts only while it is on show.
  useEffect(() => {
    const writing = Promise.resolve(pdf).then(writePlainCopy);
    writing.then(
      ({ uri }) => setShown({ pdf, uri }),
      () => fail(),
    );
    return () => void writing.then((copy) => copy.remove()).catch(() => undefined);
  }, [pdf]);

  if (shown?.pdf !== pdf) return <LoadingState />;
  return (
    <NativePdf
      source={{ uri: shown.uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      scale={zoom}
      maxScale={MAX_ZOOM}
      spacing={space.sm}
      onError={onError}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: 'transparent' },
});
