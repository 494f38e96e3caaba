// What a PDF says, already in words. These cross to the worker thread, so they are plain data.

export interface Stationery {
  labName: string;
  /** The address and the phone, under the name on plain paper. */
  contactLines: string[];
  branchName: string;
  demo: boolean;
  letterhead: { image: Uint8Array; topMm: number; bottomMm: number } | null;
}

export type Fact = [label: string, value: string];

export interface Heading {
  title: string;
  /** When its contents last changed. As the file's date, it makes equal contents equal bytes. */
  datedAt: string;
  /** Such as "Interim report" or "Cancelled". */
  notices: string[];
  /** Two columns of facts that tie every page to its patient. */
  identity: [left: Fact[], right: Fact[]];
  /** Drawn large and faint across every page. */
  watermark: string | null;
}

export interface ResultRow {
  name: string;
  value: string;
  /** In words, and empty for a result that is not flagged. */
  flag: string;
  unit: string;
  range: string;
  /** The value is a remark, such as "To follow", and not a finding. */
  remark: boolean;
}

export interface TestSection {
  name: string;
  /** The specimen and the method. */
  details: string;
  rows: ResultRow[];
  notes: Fact[];
}

export interface Signatory {
  name: string;
  credentials: string[];
  signature: Uint8Array | null;
}

export interface ReportView {
  kind: 'report';
  stationery: Stationery;
  heading: Heading;
  departments: { name: string; tests: TestSection[] }[];
  signatories: Signatory[];
}

export interface PaymentRow {
  at: string;
  what: string;
  reference: string;
  takenBy: string;
  amount: string;
}

export interface ReceiptView {
  kind: 'receipt';
  stationery: Stationery;
  heading: Heading;
  items: { name: string; price: string }[];
  totals: { label: string; amount: string; strong: boolean }[];
  payments: PaymentRow[];
  notes: Fact[];
}

export type DocumentView = ReportView | ReceiptView;
