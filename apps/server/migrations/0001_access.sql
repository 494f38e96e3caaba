GRANT USAGE ON SCHEMA public TO pathlab_app;
GRANT SELECT, INSERT, UPDATE ON ALL TABLES IN SCHEMA public TO pathlab_app;
GRANT DELETE ON sessions, sign_in_failures, user_branches, item_tests, rate_entries TO pathlab_app;

-- The one thing that may be asked before a lab is known.
CREATE FUNCTION lab_id_for_code(org_code text) RETURNS uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
AS $$ SELECT id FROM public.labs WHERE code = org_code $$;
REVOKE ALL ON FUNCTION lab_id_for_code FROM PUBLIC;
GRANT EXECUTE ON FUNCTION lab_id_for_code TO pathlab_app;

CREATE FUNCTION refuse_rewrite() RETURNS trigger LANGUAGE plpgsql
AS $$ BEGIN RAISE EXCEPTION '% is append-only', TG_TABLE_NAME; END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
EXECUTE FUNCTION refuse_rewrite();
