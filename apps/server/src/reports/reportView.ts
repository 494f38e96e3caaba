import type { SampleParameter, SampleResult, SampleTest } from '@pathlab/contract';
import {
  describePatient,
  describeTube,
  FLAG_LABELS,
  formatInstant,
  isCommentLocked,
  isVerified,
  labDay,
  type Instant,
} from '@pathlab/domain';
import type { Fact, ReportView, ResultRow, TestSection } from '../pdf/views';
import type { BillTest } from '../results/openSample';
import type { StoredReport } from './loadReport';

const TO_FOLLOW = 'To follow';

const remarkRow = (name: string, value: string): ResultRow => ({
  name,
  value,
  flag: '',
  unit: '',
  range: '',
  remark: true,
});

function resultRow(parameter: SampleParameter, preview: boolean): ResultRow {
  const { name, result, unit, refText: range } = parameter;
  if (!result || !(preview || isVerified(parameter))) return remarkRow(name, TO_FOLLOW);
  if (result.reason) return remarkRow(name, `${result.value}: ${result.reason}`);
  const flag = result.abnormal ? FLAG_LABELS[result.flag] : '';
  return { name, value: result.value, flag, unit, range, remark: false };
}

function rowsOf({ parameters }: SampleTest, preview: boolean): ResultRow[] {
  // It can never take a result, and does not keep the report interim, so nothing is promised.
  if (parameters.length === 0) return [remarkRow('Results', 'Not part of this report')];
  const rows = parameters
    .filter(({ optional, result }) => !optional || result)
    .map((parameter) => resultRow(parameter, preview));
  const nothingYet = rows.every(({ remark, value }) => remark && value === TO_FOLLOW);
  return nothingYet && rows.length > 1 ? [remarkRow('Results', TO_FOLLOW)] : rows;
}

const resultsOf = (tests: SampleTest[]): SampleResult[] =>
  tests.flatMap(({ parameters }) => parameters).flatMap(({ result }) => result ?? []);

const verifierNames = (tests: SampleTest[]): string[] => [
  ...new Set(resultsOf(tests).flatMap(({ verifiedByName }) => verifiedByName ?? [])),
];

function testSection(
  test: BillTest,
  shown: { preview: boolean; collectedAt: Instant; severalVerifiers: boolean },
): TestSection {
  const verifiers = verifierNames([test]).join(', ');
  const details = [
    `Specimen: ${describeTube(test)}`,
    test.collectedAt !== shown.collectedAt && `Collected: ${formatInstant(test.collectedAt)}`,
    test.method && `Method: ${test.method}`,
    shown.severalVerifiers && verifiers && `Verified by: ${verifiers}`,
  ];
  const notes: Fact[] = [];
  // A comment is as unverified as a value until verifying locks it.
  if (test.comment && (shown.preview || isCommentLocked(test))) {
    notes.push(['Comment', test.comment]);
  }
  if (test.amendedAt) {
    const reopened = formatInstant(test.amendedAt);
    notes.push(['Amended', `This replaces any report of this test made before ${reopened}.`]);
  }
  return {
    name: test.name,
    details: details.filter(Boolean).join('   |   '),
    rows: rowsOf(test, shown.preview),
    notes,
  };
}

/** A report's words. Only a preview shows a value that is not verified. */
export function reportContent(
  report: StoredReport,
  tests: BillTest[],
  preview: boolean,
): Pick<ReportView, 'heading' | 'departments'> {
  const { patient, billedAt } = report;
  const [collectedAt = billedAt] = tests.map((test) => test.collectedAt).sort();
  const reportedAt = resultsOf(tests)
    .flatMap(({ verifiedAt }) => verifiedAt ?? [])
    .sort()
    .at(-1);
  const shown = { preview, collectedAt, severalVerifiers: verifierNames(tests).length > 1 };
  const notices = [
    preview
      ? 'Preview, not for the patient'
      : report.resultStage !== 'verified' && 'Interim report',
    tests.some(({ amendedAt }) => amendedAt) && 'Amended',
  ];
  return {
    heading: {
      title: 'Laboratory report',
      datedAt: reportedAt ?? billedAt,
      notices: notices.filter((notice) => notice !== false),
      watermark: preview ? 'PREVIEW' : null,
      identity: [
        [
          ['Patient', patient.name],
          ['Age, sex', describePatient(patient, labDay(collectedAt))],
          ['Referred by', report.referrer],
        ],
        [
          ['Bill', report.billNumber],
          ['Collected', formatInstant(collectedAt)],
          ['Reported', reportedAt ? formatInstant(reportedAt) : 'Not yet'],
        ],
      ],
    },
    departments: [...new Set(tests.map(({ department }) => department))].map((name) => ({
      name,
      tests: tests
        .filter((test) => test.department === name)
        .map((test) => testSection(test, shown)),
    })),
  };
}
