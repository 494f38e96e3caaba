import type { DownloadedFile } from '@pathlab/contract';
import type { ReportEventKind } from '@pathlab/domain';

export type Pdf = Pick<DownloadedFile, 'bytes' | 'fileName'>;

/** Each way for a PDF to leave the app. A user who backs out of one has met no error. */
export type PdfExits = Record<ReportEventKind, (pdf: Pdf) => Promise<void>>;

export const PDF_TYPE = 'application/pdf';
