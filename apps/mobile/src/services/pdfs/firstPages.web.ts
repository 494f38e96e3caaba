import { onSessionEnd } from '../account/sessionLife';
import { sameBytes, type Pdf } from './pdf';

const KEPT = 4;

/** The first pages that were drawn last, newest first. pdf.js takes a while to draw one again. */
let kept: { pdf: Pdf; canvas: HTMLCanvasElement }[] = [];

onSessionEnd(() => void (kept = []));

export function keepFirstPage(pdf: Pdf, canvas: HTMLCanvasElement): void {
  const others = kept.filter((page) => !sameBytes(page.pdf, pdf));
  kept = [{ pdf, canvas }, ...others].slice(0, KEPT);
}

/** Only ever the page of this very file, byte for byte. */
export const firstPageOf = (pdf: Pdf): HTMLCanvasElement | undefined =>
  kept.find((page) => sameBytes(page.pdf, pdf))?.canvas;
