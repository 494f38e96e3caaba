CREATE TABLE "audit_log" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"action" text NOT NULL,
	"record_id" text,
	"detail" jsonb NOT NULL,
	CONSTRAINT "audit_log_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
ALTER TABLE "audit_log" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "counters" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"series" text NOT NULL,
	"value" integer NOT NULL,
	CONSTRAINT "counters_lab_id_series_pk" PRIMARY KEY("lab_id","series")
);
--> statement-breakpoint
ALTER TABLE "counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"device" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_lab_id_token_hash_pk" PRIMARY KEY("lab_id","token_hash")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_failures" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"username_hash" text NOT NULL,
	"count" integer NOT NULL,
	"forget_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sign_in_failures_lab_id_username_hash_pk" PRIMARY KEY("lab_id","username_hash")
);
--> statement-breakpoint
ALTER TABLE "sign_in_failures" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "writes" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"endpoint" text NOT NULL,
	"fingerprint" text NOT NULL,
	"branch_ids" uuid[] NOT NULL,
	"reply" text NOT NULL,
	CONSTRAINT "writes_lab_id_user_id_key_pk" PRIMARY KEY("lab_id","user_id","key")
);
--> statement-breakpoint
ALTER TABLE "writes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bill_changes" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"detail" jsonb NOT NULL,
	CONSTRAINT "bill_changes_lab_id_bill_id_id_pk" PRIMARY KEY("lab_id","bill_id","id")
);
--> statement-breakpoint
ALTER TABLE "bill_changes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bill_lines" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"price" bigint NOT NULL,
	"walkin_fallback" boolean DEFAULT false NOT NULL,
	"test_ids" uuid[] NOT NULL,
	CONSTRAINT "bill_lines_lab_id_bill_id_item_id_pk" PRIMARY KEY("lab_id","bill_id","item_id")
);
--> statement-breakpoint
ALTER TABLE "bill_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bills" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" text NOT NULL,
	"branch_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"client_id" uuid,
	"payer_id" uuid GENERATED ALWAYS AS (coalesce(client_id, patient_id)) STORED NOT NULL,
	"referrer" text NOT NULL,
	"day" date NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"gross" bigint NOT NULL,
	"discount" bigint NOT NULL,
	"discount_rule" jsonb DEFAULT '{"kind":"amount","value":0}'::jsonb NOT NULL,
	"net" bigint NOT NULL,
	"paid" bigint NOT NULL,
	"due" bigint NOT NULL,
	"advance" bigint NOT NULL,
	"status" text NOT NULL,
	"test_count" integer NOT NULL,
	"cancelled_at" timestamp(3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"result_stage" text DEFAULT 'pending' NOT NULL,
	"report_revision" integer DEFAULT 0 NOT NULL,
	"sent_revision" integer,
	CONSTRAINT "bills_lab_id_id_pk" PRIMARY KEY("lab_id","id"),
	CONSTRAINT "bills_number" UNIQUE("lab_id","number")
);
--> statement-breakpoint
ALTER TABLE "bills" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "patients" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"birth_date" date NOT NULL,
	"sex" text NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"search_text" text GENERATED ALWAYS AS (' ' || lower(translate(name, '.,/-()''’', '        ')) || ' ' || phone) STORED NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "patients_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
ALTER TABLE "patients" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payments" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"payer_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"mode" text,
	"ref" text DEFAULT '' NOT NULL,
	"ref_key" text GENERATED ALWAYS AS (upper(ref)) STORED NOT NULL,
	"card_last4" text DEFAULT '' NOT NULL,
	"day" date NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"collector_id" uuid NOT NULL,
	"corrects_id" uuid,
	"reason" text DEFAULT '' NOT NULL,
	"other_bill_id" uuid,
	CONSTRAINT "payments_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
ALTER TABLE "payments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "catalog_items" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"walkin_price" bigint NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "catalog_items_lab_id_id_pk" PRIMARY KEY("lab_id","id"),
	CONSTRAINT "catalog_items_code" UNIQUE("lab_id","code")
);
--> statement-breakpoint
ALTER TABLE "catalog_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "clients" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"rate_list_id" uuid NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "clients_lab_id_id_pk" PRIMARY KEY("lab_id","id"),
	CONSTRAINT "clients_code" UNIQUE("lab_id","code")
);
--> statement-breakpoint
ALTER TABLE "clients" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "item_tests" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "item_tests_lab_id_item_id_test_id_pk" PRIMARY KEY("lab_id","item_id","test_id")
);
--> statement-breakpoint
ALTER TABLE "item_tests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_entries" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"rate_list_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"price" bigint NOT NULL,
	CONSTRAINT "rate_entries_lab_id_rate_list_id_item_id_pk" PRIMARY KEY("lab_id","rate_list_id","item_id")
);
--> statement-breakpoint
ALTER TABLE "rate_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_lists" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "rate_lists_lab_id_id_pk" PRIMARY KEY("lab_id","id"),
	CONSTRAINT "rate_lists_name" UNIQUE("lab_id","name")
);
--> statement-breakpoint
ALTER TABLE "rate_lists" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "branches" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "branches_lab_id_id_pk" PRIMARY KEY("lab_id","id"),
	CONSTRAINT "branches_code" UNIQUE("lab_id","code")
);
--> statement-breakpoint
ALTER TABLE "branches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "files" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "files_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
ALTER TABLE "files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "labs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"plan" text NOT NULL,
	"mobile_addon" boolean NOT NULL,
	"demo" boolean NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"upi_id" text,
	"letterhead_file_id" uuid,
	"letterhead_top_mm" integer DEFAULT 40 NOT NULL,
	"letterhead_bottom_mm" integer DEFAULT 25 NOT NULL,
	CONSTRAINT "labs_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "labs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "signatories" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"qualification" text NOT NULL,
	"registration_no" text NOT NULL,
	"signature_file_id" uuid,
	CONSTRAINT "signatories_lab_id_user_id_version_pk" PRIMARY KEY("lab_id","user_id","version")
);
--> statement-breakpoint
ALTER TABLE "signatories" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "user_branches" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	CONSTRAINT "user_branches_lab_id_user_id_branch_id_pk" PRIMARY KEY("lab_id","user_id","branch_id")
);
--> statement-breakpoint
ALTER TABLE "user_branches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"username" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" text NOT NULL,
	"extra_roles" text[] NOT NULL,
	"qualification" text DEFAULT '' NOT NULL,
	"registration_no" text DEFAULT '' NOT NULL,
	"signature_file_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "users_lab_id_id_pk" PRIMARY KEY("lab_id","id"),
	CONSTRAINT "users_username" UNIQUE("lab_id","username")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "account_days" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"account" text NOT NULL,
	"day" date NOT NULL,
	"debit" bigint NOT NULL,
	"credit" bigint NOT NULL,
	CONSTRAINT "account_days_lab_id_branch_id_account_day_pk" PRIMARY KEY("lab_id","branch_id","account","day")
);
--> statement-breakpoint
ALTER TABLE "account_days" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"day" date NOT NULL,
	"serial" integer NOT NULL,
	"account" text NOT NULL,
	"other_account" text NOT NULL,
	"kind" text NOT NULL,
	"debit" bigint NOT NULL,
	"credit" bigint NOT NULL,
	"narration" text NOT NULL,
	"bill_id" uuid,
	"at" timestamp(3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "ledger_entries_pk" PRIMARY KEY("lab_id","branch_id","day","serial","account")
);
--> statement-breakpoint
ALTER TABLE "ledger_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "result_history" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"sample_id" uuid NOT NULL,
	"parameter_id" uuid NOT NULL,
	"value" text NOT NULL,
	"reason" text NOT NULL,
	"flag" text NOT NULL,
	"entered_by" uuid NOT NULL,
	"entered_at" timestamp(3) with time zone NOT NULL,
	"verified_by" uuid,
	"verified_at" timestamp(3) with time zone,
	"id" uuid NOT NULL,
	"change" text NOT NULL,
	"change_reason" text NOT NULL,
	"changed_by" uuid NOT NULL,
	"changed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "result_history_lab_id_sample_id_parameter_id_id_pk" PRIMARY KEY("lab_id","sample_id","parameter_id","id")
);
--> statement-breakpoint
ALTER TABLE "result_history" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "results" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"sample_id" uuid NOT NULL,
	"parameter_id" uuid NOT NULL,
	"value" text NOT NULL,
	"reason" text NOT NULL,
	"flag" text NOT NULL,
	"entered_by" uuid NOT NULL,
	"entered_at" timestamp(3) with time zone NOT NULL,
	"verified_by" uuid,
	"verified_at" timestamp(3) with time zone,
	"marked_abnormal" boolean NOT NULL,
	"frozen" jsonb,
	"signatory_version" integer,
	CONSTRAINT "results_lab_id_sample_id_parameter_id_pk" PRIMARY KEY("lab_id","sample_id","parameter_id")
);
--> statement-breakpoint
ALTER TABLE "results" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sample_tests" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"sample_id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"department" text NOT NULL,
	"method" text NOT NULL,
	"parameter_ids" uuid[] NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"amended_at" timestamp(3) with time zone,
	CONSTRAINT "sample_tests_lab_id_sample_id_test_id_pk" PRIMARY KEY("lab_id","sample_id","test_id")
);
--> statement-breakpoint
ALTER TABLE "sample_tests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "samples" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"barcode" text NOT NULL,
	"label" text,
	"specimen" text NOT NULL,
	"timing" text NOT NULL,
	"collected_at" timestamp(3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"voided_at" timestamp(3) with time zone,
	"total" integer NOT NULL,
	"filled" integer DEFAULT 0 NOT NULL,
	"verified" integer DEFAULT 0 NOT NULL,
	"priority" smallint DEFAULT 1 NOT NULL,
	CONSTRAINT "samples_lab_id_id_pk" PRIMARY KEY("lab_id","id"),
	CONSTRAINT "samples_barcode" UNIQUE("lab_id","barcode")
);
--> statement-breakpoint
ALTER TABLE "samples" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mother_lab_prices" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"supplier_id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"price" bigint NOT NULL,
	CONSTRAINT "mother_lab_prices_lab_id_supplier_id_test_id_pk" PRIMARY KEY("lab_id","supplier_id","test_id")
);
--> statement-breakpoint
ALTER TABLE "mother_lab_prices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "supplier_transactions" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"supplier_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"mode" text,
	"date" date NOT NULL,
	"note" text NOT NULL,
	"reverses_id" uuid,
	"at" timestamp(3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "supplier_transactions_lab_id_id_pk" PRIMARY KEY("lab_id","id"),
	CONSTRAINT "supplier_transactions_reversed_once" UNIQUE("lab_id","reverses_id")
);
--> statement-breakpoint
ALTER TABLE "supplier_transactions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "suppliers" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"opening_balance" bigint NOT NULL,
	"opening_branch_id" uuid NOT NULL,
	"purchases" bigint NOT NULL,
	"payments" bigint NOT NULL,
	"outstanding" bigint NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "suppliers_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
ALTER TABLE "suppliers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "parameters" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"definition" jsonb NOT NULL,
	CONSTRAINT "parameters_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
ALTER TABLE "parameters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tests" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"department" text NOT NULL,
	"specimen" text NOT NULL,
	"timing" text NOT NULL,
	"method" text NOT NULL,
	"fill_normal" boolean NOT NULL,
	"needs_review" boolean NOT NULL,
	CONSTRAINT "tests_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
ALTER TABLE "tests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "report_events" (
	"lab_id" uuid DEFAULT current_setting('pathlab.lab')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"letterhead" boolean NOT NULL,
	"interim" boolean NOT NULL,
	"revision" integer NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "report_events_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
ALTER TABLE "report_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_changes" ADD CONSTRAINT "bill_changes_bill_fk" FOREIGN KEY ("lab_id","bill_id") REFERENCES "public"."bills"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_changes" ADD CONSTRAINT "bill_changes_user_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_lines" ADD CONSTRAINT "bill_lines_bill_fk" FOREIGN KEY ("lab_id","bill_id") REFERENCES "public"."bills"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_lines" ADD CONSTRAINT "bill_lines_item_fk" FOREIGN KEY ("lab_id","item_id") REFERENCES "public"."catalog_items"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_branch_fk" FOREIGN KEY ("lab_id","branch_id") REFERENCES "public"."branches"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_patient_fk" FOREIGN KEY ("lab_id","patient_id") REFERENCES "public"."patients"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_client_fk" FOREIGN KEY ("lab_id","client_id") REFERENCES "public"."clients"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_creator_fk" FOREIGN KEY ("lab_id","created_by") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_original_fk" FOREIGN KEY ("lab_id","corrects_id") REFERENCES "public"."payments"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_other_bill_fk" FOREIGN KEY ("lab_id","other_bill_id") REFERENCES "public"."bills"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_bill_fk" FOREIGN KEY ("lab_id","bill_id") REFERENCES "public"."bills"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_branch_fk" FOREIGN KEY ("lab_id","branch_id") REFERENCES "public"."branches"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_rate_list_fk" FOREIGN KEY ("lab_id","rate_list_id") REFERENCES "public"."rate_lists"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_tests" ADD CONSTRAINT "item_tests_item_fk" FOREIGN KEY ("lab_id","item_id") REFERENCES "public"."catalog_items"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_tests" ADD CONSTRAINT "item_tests_test_fk" FOREIGN KEY ("lab_id","test_id") REFERENCES "public"."catalog_items"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rate_entries" ADD CONSTRAINT "rate_entries_list_fk" FOREIGN KEY ("lab_id","rate_list_id") REFERENCES "public"."rate_lists"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rate_entries" ADD CONSTRAINT "rate_entries_item_fk" FOREIGN KEY ("lab_id","item_id") REFERENCES "public"."catalog_items"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_lab_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatories" ADD CONSTRAINT "signatories_user_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatories" ADD CONSTRAINT "signatories_signature_fk" FOREIGN KEY ("lab_id","signature_file_id") REFERENCES "public"."files"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_branches" ADD CONSTRAINT "user_branches_user_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_branches" ADD CONSTRAINT "user_branches_branch_fk" FOREIGN KEY ("lab_id","branch_id") REFERENCES "public"."branches"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_signature_fk" FOREIGN KEY ("lab_id","signature_file_id") REFERENCES "public"."files"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_branch_fk" FOREIGN KEY ("lab_id","branch_id") REFERENCES "public"."branches"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_history" ADD CONSTRAINT "result_history_sample_fk" FOREIGN KEY ("lab_id","sample_id") REFERENCES "public"."samples"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_sample_fk" FOREIGN KEY ("lab_id","sample_id") REFERENCES "public"."samples"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sample_tests" ADD CONSTRAINT "sample_tests_sample_fk" FOREIGN KEY ("lab_id","sample_id") REFERENCES "public"."samples"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sample_tests" ADD CONSTRAINT "sample_tests_test_fk" FOREIGN KEY ("lab_id","test_id") REFERENCES "public"."tests"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "samples" ADD CONSTRAINT "samples_bill_fk" FOREIGN KEY ("lab_id","bill_id") REFERENCES "public"."bills"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mother_lab_prices" ADD CONSTRAINT "mother_lab_prices_supplier_fk" FOREIGN KEY ("lab_id","supplier_id") REFERENCES "public"."suppliers"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mother_lab_prices" ADD CONSTRAINT "mother_lab_prices_test_fk" FOREIGN KEY ("lab_id","test_id") REFERENCES "public"."catalog_items"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_transactions" ADD CONSTRAINT "supplier_transactions_supplier_fk" FOREIGN KEY ("lab_id","supplier_id") REFERENCES "public"."suppliers"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_transactions" ADD CONSTRAINT "supplier_transactions_branch_fk" FOREIGN KEY ("lab_id","branch_id") REFERENCES "public"."branches"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_transactions" ADD CONSTRAINT "supplier_transactions_user_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suppliers" ADD CONSTRAINT "suppliers_opening_branch_fk" FOREIGN KEY ("lab_id","opening_branch_id") REFERENCES "public"."branches"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parameters" ADD CONSTRAINT "parameters_test_fk" FOREIGN KEY ("lab_id","test_id") REFERENCES "public"."tests"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tests" ADD CONSTRAINT "tests_item_fk" FOREIGN KEY ("lab_id","id") REFERENCES "public"."catalog_items"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_events" ADD CONSTRAINT "report_events_bill_fk" FOREIGN KEY ("lab_id","bill_id") REFERENCES "public"."bills"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_events" ADD CONSTRAINT "report_events_user_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_log_record" ON "audit_log" USING btree ("lab_id","record_id");--> statement-breakpoint
CREATE INDEX "bills_by_day" ON "bills" USING btree ("lab_id","branch_id","day","id","patient_id","cancelled_at","net","due","test_count","result_stage");--> statement-breakpoint
CREATE INDEX "bills_by_patient" ON "bills" USING btree ("lab_id","patient_id","day","branch_id","id");--> statement-breakpoint
CREATE INDEX "bills_due" ON "bills" USING btree ("lab_id","branch_id","day","id","status") WHERE due > 0;--> statement-breakpoint
CREATE INDEX "bills_with_advance" ON "bills" USING btree ("lab_id","payer_id","branch_id") WHERE advance > 0;--> statement-breakpoint
CREATE INDEX "payments_by_bill" ON "payments" USING btree ("lab_id","bill_id");--> statement-breakpoint
CREATE INDEX "payments_by_day" ON "payments" USING btree ("lab_id","branch_id","day","id","mode","amount");--> statement-breakpoint
CREATE INDEX "payments_in_cash" ON "payments" USING btree ("lab_id","payer_id","day") WHERE mode = 'cash';--> statement-breakpoint
CREATE INDEX "payments_by_reference" ON "payments" USING btree ("lab_id","ref_key","id") WHERE ref <> '';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_reversed_once" ON "payments" USING btree ("lab_id","corrects_id") WHERE kind = 'reversal';--> statement-breakpoint
CREATE INDEX "ledger_entries_by_account" ON "ledger_entries" USING btree ("lab_id","branch_id","account","day","serial");--> statement-breakpoint
CREATE UNIQUE INDEX "samples_label" ON "samples" USING btree ("lab_id","label") WHERE label is not null;--> statement-breakpoint
CREATE INDEX "samples_by_bill" ON "samples" USING btree ("lab_id","bill_id");--> statement-breakpoint
CREATE INDEX "samples_to_enter" ON "samples" USING btree ("lab_id","branch_id","priority","collected_at","id") WHERE filled < total;--> statement-breakpoint
CREATE INDEX "samples_to_verify" ON "samples" USING btree ("lab_id","branch_id","priority","collected_at","id") WHERE verified < filled;--> statement-breakpoint
CREATE INDEX "supplier_transactions_by_date" ON "supplier_transactions" USING btree ("lab_id","supplier_id","date","id");--> statement-breakpoint
CREATE INDEX "suppliers_by_name" ON "suppliers" USING btree ("lab_id","name","id");--> statement-breakpoint
CREATE INDEX "parameters_by_test" ON "parameters" USING btree ("lab_id","test_id");--> statement-breakpoint
CREATE INDEX "report_events_by_bill" ON "report_events" USING btree ("lab_id","bill_id","id");--> statement-breakpoint
CREATE POLICY "own_lab" ON "audit_log" AS PERMISSIVE FOR ALL TO public USING ("audit_log"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "counters" AS PERMISSIVE FOR ALL TO public USING ("counters"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "sessions" AS PERMISSIVE FOR ALL TO public USING ("sessions"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "sign_in_failures" AS PERMISSIVE FOR ALL TO public USING ("sign_in_failures"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "writes" AS PERMISSIVE FOR ALL TO public USING ("writes"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "bill_changes" AS PERMISSIVE FOR ALL TO public USING ("bill_changes"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "bill_lines" AS PERMISSIVE FOR ALL TO public USING ("bill_lines"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "bills" AS PERMISSIVE FOR ALL TO public USING ("bills"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "patients" AS PERMISSIVE FOR ALL TO public USING ("patients"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "payments" AS PERMISSIVE FOR ALL TO public USING ("payments"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "catalog_items" AS PERMISSIVE FOR ALL TO public USING ("catalog_items"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "clients" AS PERMISSIVE FOR ALL TO public USING ("clients"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "item_tests" AS PERMISSIVE FOR ALL TO public USING ("item_tests"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "rate_entries" AS PERMISSIVE FOR ALL TO public USING ("rate_entries"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "rate_lists" AS PERMISSIVE FOR ALL TO public USING ("rate_lists"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "branches" AS PERMISSIVE FOR ALL TO public USING ("branches"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "files" AS PERMISSIVE FOR ALL TO public USING ("files"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "labs" AS PERMISSIVE FOR ALL TO public USING ("labs"."id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "signatories" AS PERMISSIVE FOR ALL TO public USING ("signatories"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "user_branches" AS PERMISSIVE FOR ALL TO public USING ("user_branches"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "users" AS PERMISSIVE FOR ALL TO public USING ("users"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "account_days" AS PERMISSIVE FOR ALL TO public USING ("account_days"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "ledger_entries" AS PERMISSIVE FOR ALL TO public USING ("ledger_entries"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "result_history" AS PERMISSIVE FOR ALL TO public USING ("result_history"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "results" AS PERMISSIVE FOR ALL TO public USING ("results"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "sample_tests" AS PERMISSIVE FOR ALL TO public USING ("sample_tests"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "samples" AS PERMISSIVE FOR ALL TO public USING ("samples"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "mother_lab_prices" AS PERMISSIVE FOR ALL TO public USING ("mother_lab_prices"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "supplier_transactions" AS PERMISSIVE FOR ALL TO public USING ("supplier_transactions"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "suppliers" AS PERMISSIVE FOR ALL TO public USING ("suppliers"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "parameters" AS PERMISSIVE FOR ALL TO public USING ("parameters"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "tests" AS PERMISSIVE FOR ALL TO public USING ("tests"."lab_id" = (select current_setting('pathlab.lab')::uuid));--> statement-breakpoint
CREATE POLICY "own_lab" ON "report_events" AS PERMISSIVE FOR ALL TO public USING ("report_events"."lab_id" = (select current_setting('pathlab.lab')::uuid));