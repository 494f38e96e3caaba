CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
EXECUTE FUNCTION refuse_rewrite();

CREATE FUNCTION add_to_account_days() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO account_days AS kept (lab_id, branch_id, account, day, debit, credit)
  SELECT lab_id, branch_id, account, day, sum(debit), sum(credit)
  FROM posted GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3, 4
  ON CONFLICT (lab_id, branch_id, account, day) DO UPDATE
  SET debit = kept.debit + excluded.debit, credit = kept.credit + excluded.credit;
  RETURN NULL;
END $$;

CREATE TRIGGER keep_account_days AFTER INSERT ON ledger_entries
REFERENCING NEW TABLE AS posted EXECUTE FUNCTION add_to_account_days();

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON supplier_transactions
EXECUTE FUNCTION refuse_rewrite();

GRANT DELETE ON mother_lab_prices TO pathlab_app;

-- Lets a year's dashboard and settlement totals read this index alone, which halves their time.
CREATE INDEX bills_for_dashboard
ON bills (lab_id, branch_id, day, patient_id, net, paid, due, advance, test_count, result_stage)
WHERE cancelled_at IS NULL;
