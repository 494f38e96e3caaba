CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON report_events
EXECUTE FUNCTION refuse_rewrite();

-- reports/list.ts must spell this expression and these conditions the same way.
CREATE INDEX bills_by_report_stage ON bills (
  lab_id, branch_id,
  (CASE WHEN sent_revision = report_revision THEN 'shared' ELSE result_stage END),
  day, id
) WHERE cancelled_at IS NULL;

CREATE INDEX bills_awaiting_report ON bills (lab_id, branch_id, day, id)
WHERE cancelled_at IS NULL AND result_stage <> 'verified';
