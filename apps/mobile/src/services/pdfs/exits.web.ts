import { PDF_TYPE, type Pdf, type PdfExits } from './pdf';
import { drawPage, openPdf, pagesOf } from './pdfjs.web';

const LINK_LIFE_MS = 60_000;
// A4 at 200 dots an inch.
const PRINT_WIDTH = 1654;
const PRINT_STYLE =
  '@page { size: A4; margin: 0 } body { margin: 0 } canvas { display: block; width: 210mm; height: 296.5mm; break-inside: avoid }';

const toFile = ({ bytes, fileName }: Pdf): File =>
  new File([bytes.slice()], fileName, { type: PDF_TYPE });

async function download(pdf: Pdf): Promise<void> {
  const href = URL.createObjectURL(toFile(pdf));
  Object.assign(document.createElement('a'), { href, download: pdf.fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
}

/** A browser with no share sheet saves the file, to be attached by hand. */
async function share(pdf: Pdf): Promise<void> {
  const data = { files: [toFile(pdf)] };
  if (!navigator.canShare?.(data)) return download(pdf);
  await navigator.share(data).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
}

/** Prints drawn pages, since phone browsers cannot open a PDF in a frame. */
async function print({ bytes }: Pdf): Promise<void> {
  const pdf = await openPdf(bytes);
  const canvases = await Promise.all(
    (await pagesOf(pdf)).map((page) => drawPage(page, PRINT_WIDTH)),
  ).finally(() => pdf.destroy());
  const frame = Object.assign(document.createElement('iframe'), { ariaHidden: 'true' });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  const sheet = document.body.appendChild(frame).contentWindow as Window;
  const style = Object.assign(document.createElement('style'), { textContent: PRINT_STYLE });
  sheet.document.body.append(style, ...canvases);
  sheet.addEventListener('afterprint', () => frame.remove());
  sheet.print();
}

export const pdfExits: PdfExits = { shared: share, printed: print, downloaded: download };
