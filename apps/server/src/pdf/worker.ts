import { printPages } from './pages';
import { receiptBody } from './receipt';
import { reportBody } from './report';
import type { DocumentView } from './views';

/** The worker thread's one task. */
export default function drawPdf(view: DocumentView): Promise<Uint8Array> {
  return printPages(view, (doc) =>
    view.kind === 'report' ? reportBody(doc, view) : receiptBody(doc, view),
  );
}
