import { Directory } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PDF_TYPE, type Pdf, type PdfExits } from './pdf';
import { removeAfterHandOver, writePlainCopy } from './plainCopies';

const BACKED_OUT = /CANCELL?ED|PRINT_INCOMPLETE/;

function unlessBackedOut(error: { code?: string }): void {
  if (!BACKED_OUT.test(error.code ?? '')) throw error;
}

async function handOver(pdf: Pdf, open: (uri: string) => Promise<void>): Promise<void> {
  const copy = writePlainCopy(pdf);
  try {
    await open(copy.uri).catch(unlessBackedOut);
  } finally {
    removeAfterHandOver(copy);
  }
}

export const pdfExits: PdfExits = {
  shared: (pdf) =>
    handOver(pdf, (uri) => shareAsync(uri, { mimeType: PDF_TYPE, UTI: 'com.adobe.pdf' })),
  printed: (pdf) => handOver(pdf, (uri) => printAsync({ uri })),
  downloaded: ({ bytes, fileName }) =>
    Directory.pickDirectoryAsync()
      .then((folder) => folder.createFile(fileName, PDF_TYPE).write(bytes))
      .catch(unlessBackedOut),
};
