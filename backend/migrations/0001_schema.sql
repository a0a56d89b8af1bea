CREATE SCHEMA "booking_numbers";
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"actor_id" uuid,
	"api_key_id" uuid,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"record_label" text NOT NULL,
	"parent_ids" uuid[],
	"action" text NOT NULL,
	"changes" jsonb,
	"at" timestamp(3) with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(record_label, ''))) STORED NOT NULL,
	CONSTRAINT "audit_events_business_id_at_id_pk" PRIMARY KEY("business_id","at","id")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "provider_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"code_challenge" text NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"email" text NOT NULL,
	"is_email_verified" boolean NOT NULL,
	"display_name" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_requests" (
	"state" text PRIMARY KEY NOT NULL,
	"nonce" text NOT NULL,
	"code_verifier" text NOT NULL,
	"code_challenge" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"language" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "booking_swaps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"booking_item_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"name" text NOT NULL,
	"qty" integer NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"replacement_item_id" uuid NOT NULL,
	CONSTRAINT "booking_swaps_values_check" CHECK ("booking_swaps"."qty" > 0 and "booking_swaps"."end_date" >= "booking_swaps"."start_date")
);
--> statement-breakpoint
CREATE TABLE "booking_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"name" text NOT NULL,
	"swap_date" date,
	"qty" integer NOT NULL,
	"daily_rate" bigint NOT NULL,
	"weekly_rate" bigint,
	"monthly_rate" bigint,
	"flat_rate" bigint,
	"price_override" bigint,
	"seasons" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"deposit" bigint NOT NULL,
	"daily_allowance" double precision,
	"usage_price" bigint,
	"tax_rate" numeric(8, 4) DEFAULT 0 NOT NULL,
	"tax_name" text,
	CONSTRAINT "booking_items_id_businessId_unique" UNIQUE("id","business_id"),
	CONSTRAINT "booking_items_amounts_check" CHECK ("booking_items"."qty" > 0 and least("booking_items"."daily_rate", "booking_items"."price_override", "booking_items"."deposit") >= 0)
);
--> statement-breakpoint
CREATE TABLE "booking_services" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"service_id" uuid NOT NULL,
	"name" text NOT NULL,
	"qty" integer NOT NULL,
	"price" bigint NOT NULL,
	"per" text NOT NULL,
	"tax_rate" numeric(8, 4) DEFAULT 0 NOT NULL,
	"tax_name" text,
	CONSTRAINT "booking_services_amounts_check" CHECK ("booking_services"."qty" > 0 and "booking_services"."price" >= 0)
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"reference" text,
	"client_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"pickup_time" text,
	"return_time" text,
	"status" text DEFAULT 'requested' NOT NULL,
	"pickup_date" date,
	"return_date" date,
	"last_inspection_date" date,
	"reminded_inspection_date" date,
	"pending_change" jsonb,
	"change_rejection" jsonb,
	"subtotal" bigint NOT NULL,
	"prices_include_tax" boolean NOT NULL,
	"discount" jsonb,
	"billing_period" text DEFAULT 'once' NOT NULL,
	"auto_renew" boolean DEFAULT false NOT NULL,
	"billed_through" date,
	"billed_elsewhere" bigint DEFAULT 0 NOT NULL,
	"next_billing_date" date,
	"renewal_failure" text,
	"billed_amount" bigint DEFAULT 0 NOT NULL,
	"unbilled_from" date,
	"deposit_balance" bigint DEFAULT 0 NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"internal_notes" text DEFAULT '' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	CONSTRAINT "bookings_id_businessId_unique" UNIQUE("id","business_id"),
	CONSTRAINT "bookings_businessId_number_unique" UNIQUE("business_id","number"),
	CONSTRAINT "bookings_dates_check" CHECK ("bookings"."end_date" >= "bookings"."start_date"),
	CONSTRAINT "bookings_ledger_check" CHECK ("bookings"."billed_amount" >= 0 and "bookings"."deposit_balance" >= 0),
	CONSTRAINT "bookings_subtotal_check" CHECK ("bookings"."subtotal" >= 0)
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text COLLATE natural_order NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"industry_addon" text NOT NULL,
	"required_doc_types" text[] NOT NULL,
	"checklist" text[] NOT NULL,
	"inspection_interval_days" integer,
	"email" text,
	"phone" text,
	"address" text DEFAULT '' NOT NULL,
	"terms_version" integer DEFAULT 1 NOT NULL,
	"transfer_instructions" text DEFAULT '' NOT NULL,
	"payment_term_days" integer DEFAULT 14 NOT NULL,
	"invoice_prefix" text DEFAULT 'INV-' NOT NULL,
	"credit_note_prefix" text DEFAULT 'CN-' NOT NULL,
	"overdue_reminder_days" integer DEFAULT 7 NOT NULL,
	"tax_id" text,
	"logo_key" uuid,
	"prices_include_tax" boolean DEFAULT false NOT NULL,
	"default_tax_rate_id" uuid,
	"created_by" uuid,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tax_rates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"name" text COLLATE natural_order NOT NULL,
	"percent" numeric(8, 4) NOT NULL,
	"archived_at" timestamp(3) with time zone,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(name, ''))) STORED NOT NULL,
	CONSTRAINT "tax_rates_id_businessId_unique" UNIQUE("id","business_id"),
	CONSTRAINT "tax_rates_percent_check" CHECK ("tax_rates"."percent" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "terms_versions" (
	"business_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "terms_versions_business_id_version_pk" PRIMARY KEY("business_id","version")
);
--> statement-breakpoint
CREATE TABLE "booking_charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"position" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "booking_charges_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"label" text NOT NULL,
	"amount" bigint NOT NULL,
	"date" date NOT NULL,
	"tax_rate_id" uuid,
	"tax_rate" numeric(8, 4) DEFAULT 0 NOT NULL,
	"tax_name" text,
	"item_id" uuid,
	"incident_id" uuid,
	CONSTRAINT "booking_charges_amount_check" CHECK ("booking_charges"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"name" text NOT NULL,
	"secret_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"last_used_at" timestamp(3) with time zone,
	"revoked_at" timestamp(3) with time zone,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(name, ''))) STORED NOT NULL,
	"scope" text NOT NULL,
	"secret_suffix" text NOT NULL,
	CONSTRAINT "api_keys_secretHash_unique" UNIQUE("secret_hash"),
	CONSTRAINT "api_keys_id_businessId_unique" UNIQUE("id","business_id")
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"name" text NOT NULL,
	"secret_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"last_used_at" timestamp(3) with time zone,
	"revoked_at" timestamp(3) with time zone,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(name, ''))) STORED NOT NULL,
	"item_id" uuid,
	CONSTRAINT "calendar_feeds_secretHash_unique" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "deposit_transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "deposit_transactions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"deposit_balance" bigint NOT NULL,
	"method" text,
	"payment_id" uuid,
	"reference" text DEFAULT '' NOT NULL,
	"date" date NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "deposit_transactions_amounts_check" CHECK ("deposit_transactions"."amount" > 0 and "deposit_transactions"."deposit_balance" >= 0),
	CONSTRAINT "deposit_transactions_payment_check" CHECK (("deposit_transactions"."kind" in ('apply', 'reversal')) = ("deposit_transactions"."payment_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"type" text NOT NULL,
	"type_key" text GENERATED ALWAYS AS (translate(lower(normalize(type, NFKC) COLLATE natural_order), ' _-' || chr(9) || chr(10) || chr(13), '')) STORED NOT NULL,
	"expiry" date,
	"image_keys" uuid[] NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reason" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"reviewed_at" timestamp(3) with time zone,
	"reminded_at" timestamp(3) with time zone,
	"is_renewed" boolean DEFAULT false NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(type, '') || chr(31) || coalesce(replace(type, '_', ' '), ''))) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "agreements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"signer_name" text NOT NULL,
	"signed_at" timestamp(3) with time zone NOT NULL,
	"terms_version" integer NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"subtotal" bigint NOT NULL,
	"file_name" text NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charge_decisions" (
	"business_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "charge_decisions_booking_id_key_pk" PRIMARY KEY("booking_id","key")
);
--> statement-breakpoint
CREATE TABLE "import_progress" (
	"membership_id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"fraction" real NOT NULL
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"item_id" uuid,
	"reporter_id" uuid NOT NULL,
	"image_keys" uuid[] NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"type" text NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"description" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"resolution" text DEFAULT '' NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(description, ''))) STORED NOT NULL,
	CONSTRAINT "incidents_id_businessId_unique" UNIQUE("id","business_id")
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"item_id" uuid,
	"reporter_id" uuid NOT NULL,
	"image_keys" uuid[] NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"checklist" jsonb NOT NULL,
	"has_issue" boolean GENERATED ALWAYS AS (checklist @> '[{"result": "issue"}]') STORED NOT NULL,
	"reading" double precision,
	"previous_reading" double precision,
	"notes" text DEFAULT '' NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"reviewed_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"code" text NOT NULL,
	"name" text COLLATE natural_order NOT NULL,
	"email" text NOT NULL,
	"phone" text,
	"role" text NOT NULL,
	"membership_id" uuid,
	"inviter_id" uuid NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(name, '') || chr(31) || coalesce(email, '') || chr(31) || coalesce(phone, '') || chr(31) || coalesce(code, ''))) STORED NOT NULL,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "invoice_counters" (
	"business_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"last_value" integer NOT NULL,
	CONSTRAINT "invoice_counters_business_id_kind_pk" PRIMARY KEY("business_id","kind")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"booking_number" integer NOT NULL,
	"client_id" uuid NOT NULL,
	"client_name" text COLLATE natural_order NOT NULL,
	"kind" text DEFAULT 'invoice' NOT NULL,
	"number" text,
	"issue_index" integer,
	"lines" jsonb NOT NULL,
	"prices_include_tax" boolean NOT NULL,
	"taxes" jsonb NOT NULL,
	"net_total" bigint NOT NULL,
	"tax_total" bigint NOT NULL,
	"total" bigint NOT NULL,
	"credited" bigint DEFAULT 0 NOT NULL,
	"paid" bigint DEFAULT 0 NOT NULL,
	"balance" bigint GENERATED ALWAYS AS (case when status in ('draft', 'void') then 0 else total - credited - paid end) STORED NOT NULL,
	"allocations" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"issue_date" date,
	"due_date" date NOT NULL,
	"has_fixed_due_date" boolean DEFAULT false NOT NULL,
	"reminder_date" date,
	"seller" jsonb NOT NULL,
	"buyer" jsonb NOT NULL,
	"rental_period" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(number, '') || chr(31) || coalesce(translate(regexp_replace(number, '(?<![0-9])0+(?=[0-9]+$)', ''), ' -', ''), '') || chr(31) || coalesce(client_name, ''))) STORED NOT NULL,
	CONSTRAINT "invoices_id_businessId_unique" UNIQUE("id","business_id"),
	CONSTRAINT "invoices_number_unique" UNIQUE("business_id","number"),
	CONSTRAINT "invoices_number_check" CHECK (("invoices"."status" = 'draft') = ("invoices"."number" is null)),
	CONSTRAINT "invoices_total_check" CHECK ("invoices"."total" = "invoices"."net_total" + "invoices"."tax_total"),
	CONSTRAINT "invoices_amounts_check" CHECK (case "invoices"."kind"
        when 'invoice' then "invoices"."paid" between 0 and "invoices"."total" and "invoices"."credited" between 0 and "invoices"."total"
        else "invoices"."total" < 0 and "invoices"."credited" = "invoices"."total" and "invoices"."paid" = 0 end),
	CONSTRAINT "invoices_void_check" CHECK ("invoices"."status" <> 'void' or ("invoices"."paid" = 0 and "invoices"."credited" = 0))
);
--> statement-breakpoint
CREATE TABLE "item_blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"qty" integer DEFAULT 1 NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	CONSTRAINT "item_blocks_id_businessId_unique" UNIQUE("id","business_id"),
	CONSTRAINT "item_blocks_values_check" CHECK ("item_blocks"."qty" > 0 and "item_blocks"."end_date" >= "item_blocks"."start_date")
);
--> statement-breakpoint
CREATE TABLE "item_requirements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"type" text NOT NULL,
	"reference" text DEFAULT '' NOT NULL,
	"due_date" date,
	"due_reading" double precision,
	"interval_months" integer,
	"interval_usage" double precision,
	"last_service_date" date,
	"last_service_reading" double precision,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(replace(type, '_', ' '), '') || chr(31) || coalesce(reference, ''))) STORED NOT NULL,
	CONSTRAINT "item_requirements_due_check" CHECK (num_nonnulls("item_requirements"."due_date", "item_requirements"."due_reading") > 0)
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"name" text COLLATE natural_order NOT NULL,
	"category" text COLLATE natural_order NOT NULL,
	"code" text,
	"description" text DEFAULT '' NOT NULL,
	"daily_rate" bigint NOT NULL,
	"weekly_rate" bigint,
	"monthly_rate" bigint,
	"flat_rate" bigint,
	"tax_rate_id" uuid,
	"deposit" bigint DEFAULT 0 NOT NULL,
	"daily_allowance" double precision,
	"usage_price" bigint,
	"status" text DEFAULT 'available' NOT NULL,
	"attrs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"meter_read_at" timestamp(3) with time zone,
	"stock_quantity" integer DEFAULT 1 NOT NULL,
	"buffer_days" integer DEFAULT 0 NOT NULL,
	"image_keys" uuid[] DEFAULT '{}' NOT NULL,
	"archived_at" timestamp(3) with time zone,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(name, '') || chr(31) || coalesce(category, '') || chr(31) || coalesce(code, '') || chr(31) || coalesce(join_json_values(attrs), '') || chr(31) || coalesce(compact_identifier(code), '') || chr(31) || coalesce(join_compact_identifiers(attrs), ''))) STORED NOT NULL,
	CONSTRAINT "items_id_businessId_unique" UNIQUE("id","business_id"),
	CONSTRAINT "items_amounts_check" CHECK (least("items"."daily_rate", "items"."weekly_rate", "items"."monthly_rate", "items"."flat_rate", "items"."deposit") >= 0)
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "media_id_businessId_unique" UNIQUE("id","business_id")
);
--> statement-breakpoint
CREATE TABLE "media_attachments" (
	"media_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"client_id" uuid,
	CONSTRAINT "media_attachments_media_id_record_id_pk" PRIMARY KEY("media_id","record_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"name" text COLLATE natural_order NOT NULL,
	"email" text,
	"phone" text,
	"legal_name" text,
	"date_of_birth" date,
	"address" text,
	"tax_id" text,
	"onboarding" text NOT NULL,
	"rejection_reason" text,
	"terms_version" integer,
	"terms_accepted_at" timestamp(3) with time zone,
	"joined_at" timestamp(3) with time zone NOT NULL,
	"archived_at" timestamp(3) with time zone,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(name, '') || chr(31) || coalesce(legal_name, '') || chr(31) || coalesce(email, '') || chr(31) || coalesce(phone, '') || chr(31) || coalesce(regexp_replace(phone, '[^0-9+]', '', 'g'), ''))) STORED NOT NULL,
	CONSTRAINT "memberships_id_businessId_unique" UNIQUE("id","business_id"),
	CONSTRAINT "memberships_id_name_unique" UNIQUE("id","name")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"params" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"read_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"invoice_number" text NOT NULL,
	"booking_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"client_name" text COLLATE natural_order NOT NULL,
	"amount" bigint NOT NULL,
	"provider_ref" text,
	"reference" text DEFAULT '' NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(invoice_number, '') || chr(31) || coalesce(client_name, '') || chr(31) || coalesce(reference, '') || chr(31) || coalesce(provider_ref, ''))) STORED NOT NULL,
	"method" text NOT NULL,
	"status" text NOT NULL,
	"payment_date" date NOT NULL,
	"refunded" bigint DEFAULT 0 NOT NULL,
	"reversal_reason" text,
	"checkout_status" text,
	"checkout_url" text,
	"return_url" text,
	CONSTRAINT "payments_id_businessId_unique" UNIQUE("id","business_id"),
	CONSTRAINT "payments_amount_check" CHECK ("payments"."amount" > 0 and "payments"."refunded" between 0 and "payments"."amount")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"invoice_number" text NOT NULL,
	"booking_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"client_name" text COLLATE natural_order NOT NULL,
	"amount" bigint NOT NULL,
	"provider_ref" text,
	"reference" text DEFAULT '' NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(invoice_number, '') || chr(31) || coalesce(client_name, '') || chr(31) || coalesce(reference, '') || chr(31) || coalesce(provider_ref, ''))) STORED NOT NULL,
	"payment_id" uuid NOT NULL,
	"method" text NOT NULL,
	"status" text NOT NULL,
	"refund_date" date NOT NULL,
	"request_key" text,
	"call_started_at" timestamp(3) with time zone,
	CONSTRAINT "refunds_amount_check" CHECK ("refunds"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"response_body" text DEFAULT '' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"business_id" uuid NOT NULL,
	"booking_id" uuid,
	"block_id" uuid,
	"item_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"swap_date" date,
	"status" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"pickup_date" date,
	"holder_id" uuid GENERATED ALWAYS AS (coalesce(booking_id, block_id)) STORED NOT NULL,
	"held_until" date GENERATED ALWAYS AS (case when status = 'active' then 'infinity'::date else greatest(end_date, start_date + 1, swap_date + 1) end) STORED NOT NULL,
	CONSTRAINT "reservations_holder_id_item_id_pk" PRIMARY KEY("holder_id","item_id"),
	CONSTRAINT "reservations_values_check" CHECK ("reservations"."qty" > 0 and "reservations"."end_date" >= "reservations"."start_date")
);
--> statement-breakpoint
CREATE TABLE "revenue_lines" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "revenue_lines_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"issue_date" date NOT NULL,
	"item_id" uuid,
	"net_amount" bigint NOT NULL,
	"tax_amount" bigint NOT NULL,
	"source" text NOT NULL,
	"tax_rate" numeric(8, 4) DEFAULT 0 NOT NULL,
	"tax_name" text,
	"label" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seasons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"name" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"percent" numeric(8, 4) NOT NULL,
	"category" text,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(name, '') || chr(31) || coalesce(category, ''))) STORED NOT NULL,
	CONSTRAINT "seasons_dates_check" CHECK ("seasons"."end_date" >= "seasons"."start_date"),
	CONSTRAINT "seasons_percent_check" CHECK ("seasons"."percent" >= -100)
);
--> statement-breakpoint
CREATE TABLE "service_options" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"name" text COLLATE natural_order NOT NULL,
	"price" bigint NOT NULL,
	"per" text NOT NULL,
	"tax_rate_id" uuid,
	"archived_at" timestamp(3) with time zone,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(coalesce(name, ''))) STORED NOT NULL,
	CONSTRAINT "service_options_id_businessId_unique" UNIQUE("id","business_id"),
	CONSTRAINT "service_options_price_check" CHECK ("service_options"."price" >= 0)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"phone" text,
	"language" text NOT NULL,
	"email_notifications" boolean DEFAULT true NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_actor_id_fk" FOREIGN KEY ("actor_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_api_key_id_fk" FOREIGN KEY ("api_key_id","business_id") REFERENCES "public"."api_keys"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_swaps" ADD CONSTRAINT "booking_swaps_booking_id_fk" FOREIGN KEY ("booking_id","business_id") REFERENCES "public"."bookings"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_swaps" ADD CONSTRAINT "booking_swaps_item_id_fk" FOREIGN KEY ("item_id","business_id") REFERENCES "public"."items"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_swaps" ADD CONSTRAINT "booking_swaps_replacement_item_id_fk" FOREIGN KEY ("replacement_item_id","business_id") REFERENCES "public"."items"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_items" ADD CONSTRAINT "booking_items_booking_id_fk" FOREIGN KEY ("booking_id","business_id") REFERENCES "public"."bookings"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_items" ADD CONSTRAINT "booking_items_item_id_fk" FOREIGN KEY ("item_id","business_id") REFERENCES "public"."items"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_services" ADD CONSTRAINT "booking_services_booking_id_fk" FOREIGN KEY ("booking_id","business_id") REFERENCES "public"."bookings"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_services" ADD CONSTRAINT "booking_services_service_id_fk" FOREIGN KEY ("service_id","business_id") REFERENCES "public"."service_options"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_client_id_fk" FOREIGN KEY ("client_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "businesses" ADD CONSTRAINT "businesses_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "businesses" ADD CONSTRAINT "businesses_default_tax_rate_id_fk" FOREIGN KEY ("default_tax_rate_id","id") REFERENCES "public"."tax_rates"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tax_rates" ADD CONSTRAINT "tax_rates_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terms_versions" ADD CONSTRAINT "terms_versions_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_charges" ADD CONSTRAINT "booking_charges_booking_id_fk" FOREIGN KEY ("booking_id","business_id") REFERENCES "public"."bookings"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_charges" ADD CONSTRAINT "booking_charges_tax_rate_id_fk" FOREIGN KEY ("tax_rate_id","business_id") REFERENCES "public"."tax_rates"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_charges" ADD CONSTRAINT "booking_charges_item_id_fk" FOREIGN KEY ("item_id","business_id") REFERENCES "public"."items"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_charges" ADD CONSTRAINT "booking_charges_incident_id_fk" FOREIGN KEY ("incident_id","business_id") REFERENCES "public"."incidents"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_creator_id_fk" FOREIGN KEY ("creator_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_creator_id_fk" FOREIGN KEY ("creator_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_item_id_fk" FOREIGN KEY ("item_id","business_id") REFERENCES "public"."items"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deposit_transactions" ADD CONSTRAINT "deposit_transactions_booking_id_fk" FOREIGN KEY ("booking_id","business_id") REFERENCES "public"."bookings"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deposit_transactions" ADD CONSTRAINT "deposit_transactions_client_id_fk" FOREIGN KEY ("client_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deposit_transactions" ADD CONSTRAINT "deposit_transactions_payment_id_fk" FOREIGN KEY ("payment_id","business_id") REFERENCES "public"."payments"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_client_id_fk" FOREIGN KEY ("client_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_booking_id_fk" FOREIGN KEY ("booking_id","business_id") REFERENCES "public"."bookings"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_client_id_fk" FOREIGN KEY ("client_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_terms_version_fk" FOREIGN KEY ("business_id","terms_version") REFERENCES "public"."terms_versions"("business_id","version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_decisions" ADD CONSTRAINT "charge_decisions_booking_id_fk" FOREIGN KEY ("booking_id","business_id") REFERENCES "public"."bookings"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_progress" ADD CONSTRAINT "import_progress_membership_id_fk" FOREIGN KEY ("membership_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_booking_id_fk" FOREIGN KEY ("booking_id","business_id") REFERENCES "public"."bookings"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_client_id_fk" FOREIGN KEY ("client_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_item_id_fk" FOREIGN KEY ("item_id","business_id") REFERENCES "public"."items"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_reporter_id_fk" FOREIGN KEY ("reporter_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_booking_id_fk" FOREIGN KEY ("booking_id","business_id") REFERENCES "public"."bookings"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_client_id_fk" FOREIGN KEY ("client_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_item_id_fk" FOREIGN KEY ("item_id","business_id") REFERENCES "public"."items"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_reporter_id_fk" FOREIGN KEY ("reporter_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_membership_id_fk" FOREIGN KEY ("membership_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_inviter_id_fk" FOREIGN KEY ("inviter_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_counters" ADD CONSTRAINT "invoice_counters_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_booking_id_fk" FOREIGN KEY ("booking_id","business_id") REFERENCES "public"."bookings"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_client_id_fk" FOREIGN KEY ("client_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_client_name_fk" FOREIGN KEY ("client_id","client_name") REFERENCES "public"."memberships"("id","name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "item_blocks" ADD CONSTRAINT "item_blocks_item_id_fk" FOREIGN KEY ("item_id","business_id") REFERENCES "public"."items"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_requirements" ADD CONSTRAINT "item_requirements_item_id_fk" FOREIGN KEY ("item_id","business_id") REFERENCES "public"."items"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_tax_rate_id_fk" FOREIGN KEY ("tax_rate_id","business_id") REFERENCES "public"."tax_rates"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_id_fk" FOREIGN KEY ("uploader_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_attachments" ADD CONSTRAINT "media_attachments_media_id_fk" FOREIGN KEY ("media_id","business_id") REFERENCES "public"."media"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_attachments" ADD CONSTRAINT "media_attachments_client_id_fk" FOREIGN KEY ("client_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_recipient_id_fk" FOREIGN KEY ("recipient_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_invoice_id_fk" FOREIGN KEY ("invoice_id","business_id") REFERENCES "public"."invoices"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_booking_id_fk" FOREIGN KEY ("booking_id","business_id") REFERENCES "public"."bookings"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_client_id_fk" FOREIGN KEY ("client_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_client_name_fk" FOREIGN KEY ("client_id","client_name") REFERENCES "public"."memberships"("id","name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_invoice_id_fk" FOREIGN KEY ("invoice_id","business_id") REFERENCES "public"."invoices"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_booking_id_fk" FOREIGN KEY ("booking_id","business_id") REFERENCES "public"."bookings"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_client_id_fk" FOREIGN KEY ("client_id","business_id") REFERENCES "public"."memberships"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_client_name_fk" FOREIGN KEY ("client_id","client_name") REFERENCES "public"."memberships"("id","name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_fk" FOREIGN KEY ("payment_id","business_id") REFERENCES "public"."payments"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_booking_id_fk" FOREIGN KEY ("booking_id","business_id") REFERENCES "public"."bookings"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_block_id_fk" FOREIGN KEY ("block_id","business_id") REFERENCES "public"."item_blocks"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_item_id_fk" FOREIGN KEY ("item_id","business_id") REFERENCES "public"."items"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revenue_lines" ADD CONSTRAINT "revenue_lines_invoice_id_fk" FOREIGN KEY ("invoice_id","business_id") REFERENCES "public"."invoices"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revenue_lines" ADD CONSTRAINT "revenue_lines_item_id_fk" FOREIGN KEY ("item_id","business_id") REFERENCES "public"."items"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seasons" ADD CONSTRAINT "seasons_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_options" ADD CONSTRAINT "service_options_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_options" ADD CONSTRAINT "service_options_tax_rate_id_fk" FOREIGN KEY ("tax_rate_id","business_id") REFERENCES "public"."tax_rates"("id","business_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_events_business_id_record_type_at_id_index" ON "audit_events" USING btree ("business_id","record_type","at","id");--> statement-breakpoint
CREATE INDEX "audit_events_business_id_action_at_id_index" ON "audit_events" USING btree ("business_id","action","at","id");--> statement-breakpoint
CREATE INDEX "audit_events_actor_id_at_id_index" ON "audit_events" USING btree ("actor_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_events_api_key_id_at_id_index" ON "audit_events" USING btree ("api_key_id","at","id") WHERE "audit_events"."api_key_id" is not null;--> statement-breakpoint
CREATE INDEX "audit_events_search_text_index" ON "audit_events" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "audit_events_non_ascii_search_index" ON "audit_events" USING btree ("business_id") WHERE "audit_events"."search_text" ~ '[^[:ascii:]]';--> statement-breakpoint
CREATE INDEX "audit_events_record_id_index" ON "audit_events" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "audit_events_parent_ids_index" ON "audit_events" USING gin ("parent_ids") WHERE "audit_events"."parent_ids" is not null;--> statement-breakpoint
CREATE INDEX "email_codes_email_index" ON "email_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "booking_swaps_booking_id_index" ON "booking_swaps" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "booking_swaps_item_id_index" ON "booking_swaps" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "booking_items_booking_id_index" ON "booking_items" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "booking_items_item_id_index" ON "booking_items" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "booking_services_booking_id_index" ON "booking_services" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "booking_services_service_id_index" ON "booking_services" USING btree ("service_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_reference_index" ON "bookings" USING btree ("business_id",lower("reference")) WHERE "bookings"."reference" is not null;--> statement-breakpoint
CREATE INDEX "bookings_business_id_status_number_index" ON "bookings" USING btree ("business_id","status","number");--> statement-breakpoint
CREATE INDEX "bookings_client_id_number_index" ON "bookings" USING btree ("client_id","number");--> statement-breakpoint
CREATE INDEX "bookings_start_index" ON "bookings" USING btree ("business_id","start_date",coalesce(replace(pickup_time, ':', '')::integer, 2400),"number");--> statement-breakpoint
CREATE INDEX "bookings_end_index" ON "bookings" USING btree ("business_id","end_date",coalesce(replace(return_time, ':', '')::integer, 2400),"number");--> statement-breakpoint
CREATE INDEX "bookings_business_id_subtotal_number_index" ON "bookings" USING btree ("business_id","subtotal","number");--> statement-breakpoint
CREATE INDEX "bookings_pickup_index" ON "bookings" USING btree ("business_id","start_date","number") WHERE "bookings"."status" = 'confirmed';--> statement-breakpoint
CREATE INDEX "bookings_return_index" ON "bookings" USING btree ("business_id","end_date","number") WHERE "bookings"."status" = 'active';--> statement-breakpoint
CREATE INDEX "bookings_inspection_index" ON "bookings" USING btree ("business_id",greatest(coalesce("pickup_date", "start_date"), "last_inspection_date")) WHERE "bookings"."status" = 'active';--> statement-breakpoint
CREATE INDEX "bookings_pending_change_index" ON "bookings" USING btree ("business_id","number") WHERE "bookings"."pending_change" is not null;--> statement-breakpoint
CREATE INDEX "bookings_recurring_index" ON "bookings" USING btree (least("next_billing_date", "end_date")) WHERE "bookings"."status" in ('confirmed', 'active') and ("bookings"."auto_renew" or "bookings"."next_billing_date" < "bookings"."end_date" or "bookings"."next_billing_date" = "bookings"."start_date");--> statement-breakpoint
CREATE INDEX "bookings_unbilled_index" ON "bookings" USING btree ("business_id","number","status","unbilled_from") WHERE "bookings"."unbilled_from" is not null;--> statement-breakpoint
CREATE INDEX "bookings_deposit_index" ON "bookings" USING btree ("business_id","number","status") WHERE "bookings"."deposit_balance" > 0;--> statement-breakpoint
CREATE INDEX "bookings_rental_index" ON "bookings" USING btree ("business_id",greatest(least("start_date", "pickup_date") + 1, case
    when "status" = 'active' then 'infinity'::date
    when "pickup_date" > "end_date" and "pickup_date" = "return_date" then "end_date"
    else coalesce("return_date", "end_date") end),least("start_date", "pickup_date"),"start_date","end_date","pickup_date","return_date","number","id","status") WHERE "bookings"."status" in ('active', 'completed');--> statement-breakpoint
CREATE INDEX "bookings_period_index" ON "bookings" USING gist (daterange("start_date", "end_date", '[]'));--> statement-breakpoint
CREATE INDEX "bookings_search_text_index" ON "bookings" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "bookings_non_ascii_search_index" ON "bookings" USING btree ("business_id") WHERE "bookings"."search_text" ~ '[^[:ascii:]]';--> statement-breakpoint
CREATE INDEX "businesses_created_by_index" ON "businesses" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "tax_rates_business_id_name_id_index" ON "tax_rates" USING btree ("business_id","name","id");--> statement-breakpoint
CREATE INDEX "booking_charges_booking_id_index" ON "booking_charges" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "booking_charges_incident_id_index" ON "booking_charges" USING btree ("incident_id") WHERE "booking_charges"."incident_id" is not null;--> statement-breakpoint
CREATE INDEX "api_keys_business_id_created_at_id_index" ON "api_keys" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "calendar_feeds_business_id_created_at_id_index" ON "calendar_feeds" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "deposit_transactions_booking_id_sequence_index" ON "deposit_transactions" USING btree ("booking_id","sequence");--> statement-breakpoint
CREATE INDEX "deposit_transactions_business_id_date_index" ON "deposit_transactions" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "documents_client_id_type_key_status_expiry_index" ON "documents" USING btree ("client_id","type_key","status","expiry");--> statement-breakpoint
CREATE INDEX "documents_business_id_created_at_id_index" ON "documents" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "documents_business_id_status_created_at_id_index" ON "documents" USING btree ("business_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "documents_business_id_expiry_id_index" ON "documents" USING btree ("business_id","expiry","id") WHERE status = 'approved' and not is_renewed;--> statement-breakpoint
CREATE INDEX "documents_business_id_type_key_client_id_index" ON "documents" USING btree ("business_id","type_key","client_id") WHERE status = 'approved';--> statement-breakpoint
CREATE INDEX "documents_search_text_index" ON "documents" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "documents_non_ascii_search_index" ON "documents" USING btree ("business_id") WHERE "documents"."search_text" ~ '[^[:ascii:]]';--> statement-breakpoint
CREATE INDEX "agreements_booking_id_index" ON "agreements" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "incidents_booking_id_index" ON "incidents" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "incidents_business_id_occurred_at_id_index" ON "incidents" USING btree ("business_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "incidents_client_id_occurred_at_id_index" ON "incidents" USING btree ("client_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "incidents_item_id_occurred_at_id_index" ON "incidents" USING btree ("item_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "incidents_business_id_status_occurred_at_id_index" ON "incidents" USING btree ("business_id","status","occurred_at","id");--> statement-breakpoint
CREATE INDEX "incidents_business_id_type_occurred_at_id_index" ON "incidents" USING btree ("business_id","type","occurred_at","id");--> statement-breakpoint
CREATE INDEX "incidents_search_text_index" ON "incidents" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "incidents_non_ascii_search_index" ON "incidents" USING btree ("business_id") WHERE "incidents"."search_text" ~ '[^[:ascii:]]';--> statement-breakpoint
CREATE INDEX "inspections_booking_id_index" ON "inspections" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "inspections_business_id_at_id_index" ON "inspections" USING btree ("business_id","at","id");--> statement-breakpoint
CREATE INDEX "inspections_client_id_at_id_index" ON "inspections" USING btree ("client_id","at","id");--> statement-breakpoint
CREATE INDEX "inspections_item_id_at_id_index" ON "inspections" USING btree ("item_id","at","id");--> statement-breakpoint
CREATE INDEX "inspections_business_id_kind_at_id_index" ON "inspections" USING btree ("business_id","kind","at","id");--> statement-breakpoint
CREATE INDEX "inspections_business_id_has_issue_at_id_index" ON "inspections" USING btree ("business_id","has_issue","at","id");--> statement-breakpoint
CREATE INDEX "inspections_unreviewed_index" ON "inspections" USING btree ("business_id","at","id") WHERE "inspections"."reviewed_at" is null;--> statement-breakpoint
CREATE INDEX "invites_business_id_created_at_id_index" ON "invites" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invites_business_id_status_created_at_id_index" ON "invites" USING btree ("business_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "invites_business_id_name_id_index" ON "invites" USING btree ("business_id","name","id");--> statement-breakpoint
CREATE INDEX "invites_membership_id_index" ON "invites" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "invites_search_text_index" ON "invites" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "invites_non_ascii_search_index" ON "invites" USING btree ("business_id") WHERE "invites"."search_text" ~ '[^[:ascii:]]';--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_draft_index" ON "invoices" USING btree ("booking_id") WHERE "invoices"."status" = 'draft';--> statement-breakpoint
CREATE INDEX "invoices_booking_id_index" ON "invoices" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "invoices_business_id_created_at_id_index" ON "invoices" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invoices_client_id_created_at_id_index" ON "invoices" USING btree ("client_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invoices_business_id_status_created_at_id_index" ON "invoices" USING btree ("business_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "invoices_business_id_due_date_id_index" ON "invoices" USING btree ("business_id","due_date","id");--> statement-breakpoint
CREATE INDEX "invoices_business_id_total_id_index" ON "invoices" USING btree ("business_id","total","id");--> statement-breakpoint
CREATE INDEX "invoices_unpaid_index" ON "invoices" USING btree ("business_id","created_at","id","due_date") WHERE "invoices"."status" in ('issued', 'part_paid');--> statement-breakpoint
CREATE INDEX "invoices_credit_note_index" ON "invoices" USING btree ("business_id","created_at","id") WHERE "invoices"."kind" = 'credit_note';--> statement-breakpoint
CREATE INDEX "invoices_refund_due_index" ON "invoices" USING btree ("business_id","created_at","id") WHERE "invoices"."balance" < 0;--> statement-breakpoint
CREATE INDEX "invoices_client_balance_index" ON "invoices" USING btree ("client_id","balance") WHERE "invoices"."balance" <> 0;--> statement-breakpoint
CREATE INDEX "invoices_business_id_issue_date_index" ON "invoices" USING btree ("business_id","issue_date");--> statement-breakpoint
CREATE INDEX "invoices_search_text_index" ON "invoices" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "invoices_non_ascii_search_index" ON "invoices" USING btree ("business_id") WHERE "invoices"."search_text" ~ '[^[:ascii:]]';--> statement-breakpoint
CREATE INDEX "item_blocks_business_id_start_date_id_index" ON "item_blocks" USING btree ("business_id","start_date","id");--> statement-breakpoint
CREATE INDEX "item_blocks_item_id_start_date_id_index" ON "item_blocks" USING btree ("item_id","start_date","id");--> statement-breakpoint
CREATE INDEX "item_requirements_business_id_item_id_index" ON "item_requirements" USING btree ("business_id","item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "items_code_index" ON "items" USING btree ("business_id",lower("code")) WHERE "items"."archived_at" is null;--> statement-breakpoint
CREATE INDEX "items_business_id_name_id_index" ON "items" USING btree ("business_id","name","id");--> statement-breakpoint
CREATE INDEX "items_business_id_category_name_id_index" ON "items" USING btree ("business_id","category","name","id");--> statement-breakpoint
CREATE INDEX "items_business_id_daily_rate_id_index" ON "items" USING btree ("business_id","daily_rate","id");--> statement-breakpoint
CREATE INDEX "items_search_text_index" ON "items" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "items_non_ascii_search_index" ON "items" USING btree ("business_id") WHERE "items"."search_text" ~ '[^[:ascii:]]';--> statement-breakpoint
CREATE INDEX "media_uploader_id_index" ON "media" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "media_attachments_record_id_index" ON "media_attachments" USING btree ("record_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_user_id_business_id_index" ON "memberships" USING btree ("user_id","business_id") WHERE "memberships"."archived_at" is null;--> statement-breakpoint
CREATE INDEX "memberships_business_id_role_name_id_index" ON "memberships" USING btree ("business_id","role","name","id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_business_id_name_id_index" ON "memberships" USING btree ("business_id","name","id");--> statement-breakpoint
CREATE INDEX "memberships_business_id_onboarding_name_id_index" ON "memberships" USING btree ("business_id","onboarding","name","id");--> statement-breakpoint
CREATE INDEX "memberships_business_id_joined_at_id_index" ON "memberships" USING btree ("business_id","joined_at","id");--> statement-breakpoint
CREATE INDEX "memberships_business_id_email_index" ON "memberships" USING btree ("business_id","email");--> statement-breakpoint
CREATE INDEX "memberships_search_text_index" ON "memberships" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "memberships_non_ascii_search_index" ON "memberships" USING btree ("business_id") WHERE "memberships"."search_text" ~ '[^[:ascii:]]';--> statement-breakpoint
CREATE INDEX "notifications_recipient_id_created_at_id_index" ON "notifications" USING btree ("recipient_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("recipient_id","created_at","id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "payments_invoice_id_index" ON "payments" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "payments_business_id_at_id_index" ON "payments" USING btree ("business_id","at","id");--> statement-breakpoint
CREATE INDEX "payments_client_id_at_id_index" ON "payments" USING btree ("client_id","at","id");--> statement-breakpoint
CREATE INDEX "payments_search_text_index" ON "payments" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "payments_non_ascii_search_index" ON "payments" USING btree ("business_id") WHERE "payments"."search_text" ~ '[^[:ascii:]]';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_pending_checkout_index" ON "payments" USING btree ("invoice_id") WHERE "payments"."checkout_status" = 'pending';--> statement-breakpoint
CREATE INDEX "payments_business_id_status_at_id_index" ON "payments" USING btree ("business_id","status","at","id");--> statement-breakpoint
CREATE INDEX "payments_business_id_method_at_id_index" ON "payments" USING btree ("business_id","method","at","id");--> statement-breakpoint
CREATE INDEX "payments_business_id_amount_id_index" ON "payments" USING btree ("business_id","amount","id");--> statement-breakpoint
CREATE INDEX "payments_business_id_payment_date_status_amount_index" ON "payments" USING btree ("business_id","payment_date","status","amount");--> statement-breakpoint
CREATE INDEX "refunds_invoice_id_index" ON "refunds" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "refunds_business_id_at_id_index" ON "refunds" USING btree ("business_id","at","id");--> statement-breakpoint
CREATE INDEX "refunds_client_id_at_id_index" ON "refunds" USING btree ("client_id","at","id");--> statement-breakpoint
CREATE INDEX "refunds_search_text_index" ON "refunds" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "refunds_non_ascii_search_index" ON "refunds" USING btree ("business_id") WHERE "refunds"."search_text" ~ '[^[:ascii:]]';--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_pending_index" ON "refunds" USING btree ("invoice_id") WHERE "refunds"."status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_payment_id_request_key_index" ON "refunds" USING btree ("payment_id","request_key") WHERE "refunds"."request_key" is not null;--> statement-breakpoint
CREATE INDEX "refunds_business_id_refund_date_index" ON "refunds" USING btree ("business_id","refund_date");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING brin ("created_at");--> statement-breakpoint
CREATE INDEX "reservations_item_id_held_until_index" ON "reservations" USING btree ("item_id","held_until");--> statement-breakpoint
CREATE INDEX "reservations_block_id_index" ON "reservations" USING btree ("block_id") WHERE "reservations"."block_id" is not null;--> statement-breakpoint
CREATE INDEX "revenue_lines_business_id_issue_date_id_index" ON "revenue_lines" USING btree ("business_id","issue_date","id");--> statement-breakpoint
CREATE INDEX "revenue_lines_item_id_issue_date_id_index" ON "revenue_lines" USING btree ("item_id","issue_date","id");--> statement-breakpoint
CREATE INDEX "revenue_lines_invoice_id_index" ON "revenue_lines" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "seasons_business_id_end_date_id_index" ON "seasons" USING btree ("business_id","end_date","id");--> statement-breakpoint
CREATE INDEX "service_options_business_id_name_id_index" ON "service_options" USING btree ("business_id","name","id");