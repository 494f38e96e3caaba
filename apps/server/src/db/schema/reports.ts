import type { ReportEventKind } from '@pathlab/domain';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bills } from './billing';
import { instant, labId, labRecord, refersTo, rowId } from './columns';
import { users } from './labs';

/** Each time that a report left the lab. */
export const reportEvents = pgTable(
  'report_events',
  {
    labId: labId(),
    id: rowId(),
    billId: uuid().notNull(),
    kind: text().$type<ReportEventKind>().notNull(),
    letterhead: boolean().notNull(),
    interim: boolean().notNull(),
    revision: integer().notNull(),
    at: instant().notNull(),
    userId: uuid().notNull(),
  },
  (t) => [
    ...labRecord(t),
    index('report_events_by_bill').on(t.labId, t.billId, t.id),
    refersTo('report_events_bill', [t.labId, t.billId], bills),
    refersTo('report_events_user', [t.labId, t.userId], users),
  ],
);
