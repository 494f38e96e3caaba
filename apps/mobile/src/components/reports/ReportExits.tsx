import type { Report } from '@pathlab/contract';
import type { ReactElement } from 'react';
import { Banner } from '@/components';
import { useAction, useFormStatus, type FormStatus, type StoredFile } from '@/services';
import { ExitButtons } from '../pdf/ExitButtons';
import { revisionOf } from './reportCopies';

interface Props {
  report: Report;
  /** The verified PDF that is on show. */
  file: StoredFile | undefined;
  letterhead: boolean;
}

function hindrance({ online, unsettled, conflict, problem }: FormStatus): string | undefined {
  if (!online) return undefined;
  if (conflict) return 'The report has just changed. Read it again before you send it.';
  if (unsettled || problem?.code === 'not_arrived') return 'The server did not answer. Try again.';
  return problem?.message;
}

/** The PDF leaves only once the server has accepted the event for the revision that it shows. */
export function ReportExits({ report, file, letterhead }: Props): ReactElement {
  const { billId } = report;
  const action = useAction({ endpoint: 'addReportEvent', record: billId, title: 'Report sharing' });
  const status = useFormStatus(action);
  const revision = file && revisionOf(file);
  const message = hindrance(status);
  return (
    <>
      {!!message && <Banner tone="red" title="Not sent" message={message} />}
      <ExitButtons
        disabled={!status.canSave || revision === undefined}
        release={async (kind) => {
          const saved = await action.save({
            params: { billId },
            body: { kind, letterhead, revision },
          });
          return saved && file;
        }}
      />
    </>
  );
}
