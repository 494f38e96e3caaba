GRANT DELETE ON results, sample_tests TO pathlab_app;

-- Shared by all labs, so a tube sent on to another lab never opens one of that lab's patients.
CREATE SEQUENCE barcode_serial MINVALUE 712345001 MAXVALUE 899999999;
GRANT USAGE ON SEQUENCE barcode_serial TO pathlab_app;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON result_history
EXECUTE FUNCTION refuse_rewrite();

-- The only change to a verified result is its reopening, which this transaction must have recorded.
CREATE FUNCTION guard_verified_result() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  reopened results := OLD;
BEGIN
  reopened.verified_by := NULL;
  reopened.verified_at := NULL;
  reopened.frozen := NULL;
  reopened.signatory_version := NULL;
  IF TG_OP = 'UPDATE' AND NEW IS NOT DISTINCT FROM reopened AND EXISTS (
    SELECT FROM result_history h
    WHERE (h.lab_id, h.sample_id, h.parameter_id) = (OLD.lab_id, OLD.sample_id, OLD.parameter_id)
      AND h.change = 'reopened' AND h.xmin = pg_current_xact_id()::xid
  ) THEN
    RETURN NEW;
  END IF;
  RAISE EXCEPTION 'a verified result is locked';
END $$;

CREATE TRIGGER verified_is_locked BEFORE UPDATE OR DELETE ON results
FOR EACH ROW WHEN (OLD.verified_at IS NOT NULL) EXECUTE FUNCTION guard_verified_result();

CREATE TRIGGER no_truncate BEFORE TRUNCATE ON results EXECUTE FUNCTION refuse_rewrite();

-- A test's name, method and comment are printed with its results, so they lock together.
CREATE FUNCTION guard_verified_test() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    SELECT FROM results r
    WHERE (r.lab_id, r.sample_id) = (OLD.lab_id, OLD.sample_id)
      AND r.parameter_id = ANY (OLD.parameter_ids) AND r.verified_at IS NOT NULL
  ) THEN
    RAISE EXCEPTION 'a test with a verified result is locked';
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;

CREATE TRIGGER verified_is_locked
BEFORE UPDATE OF sample_id, name, method, parameter_ids, comment OR DELETE ON sample_tests
FOR EACH ROW EXECUTE FUNCTION guard_verified_test();

-- A signed report must not change when its verifier's name, registration or signature does.
CREATE FUNCTION add_signatory() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (OLD.display_name, OLD.qualification, OLD.registration_no, OLD.signature_file_id)
    IS DISTINCT FROM (NEW.display_name, NEW.qualification, NEW.registration_no, NEW.signature_file_id)
  THEN
    INSERT INTO signatories (lab_id, user_id, version, name, qualification, registration_no, signature_file_id)
    SELECT NEW.lab_id, NEW.id, count(*) + 1,
      NEW.display_name, NEW.qualification, NEW.registration_no, NEW.signature_file_id
    FROM signatories WHERE (lab_id, user_id) = (NEW.lab_id, NEW.id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER keep_signatories AFTER INSERT OR UPDATE ON users
FOR EACH ROW EXECUTE FUNCTION add_signatory();

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON signatories
EXECUTE FUNCTION refuse_rewrite();
