import { apiError, LIMITS } from '@pathlab/contract';
import { Piscina } from 'piscina';
import { runsFromSource } from '../assets';
import type { DocumentView } from './views';

let pool: Piscina<DocumentView, Uint8Array> | undefined;

const startPool = (): Piscina<DocumentView, Uint8Array> =>
  new Piscina({
    filename: new URL(runsFromSource ? './sourceWorker.js' : './pdfWorker.js', import.meta.url)
      .href,
    minThreads: 1,
    maxThreads: 1,
    // Left alone, V8 lets a busy thread's garbage grow to well over 100 MB.
    resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 192 },
    recordTiming: false,
  });

/** Draws on a thread of its own, so that a burst of PDFs never holds up billing. */
export async function printPdf(view: DocumentView): Promise<Uint8Array> {
  pool ??= startPool();
  if (pool.queueSize >= LIMITS.waitingPdfs) {
    throw apiError('rate_limited', 'Too many PDFs are being made. Try again in a moment.');
  }
  return pool.run(view);
}
