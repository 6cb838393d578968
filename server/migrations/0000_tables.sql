CREATE TYPE "public"."code_purpose" AS ENUM('sign_in', 'password_reset');--> statement-breakpoint
CREATE TYPE "public"."alert_group" AS ENUM('service_overdue', 'warranty_7_days', 'warranty_30_days', 'service_due', 'warranty_90_days', 'warranty_expired');--> statement-breakpoint
CREATE TYPE "public"."document_kind" AS ENUM('receipt', 'warranty', 'contract', 'manual', 'other');--> statement-breakpoint
CREATE TYPE "public"."mime_type" AS ENUM('image/jpeg', 'image/png', 'image/heic', 'application/pdf');--> statement-breakpoint
CREATE TYPE "public"."handover_scope" AS ENUM('all', 'selected');--> statement-breakpoint
CREATE TYPE "public"."offer_kind" AS ENUM('invite', 'handover');--> statement-breakpoint
CREATE TYPE "public"."offer_status" AS ENUM('pending', 'accepted', 'declined', 'cancelled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."check_kind" AS ENUM('meter', 'key', 'alarm');--> statement-breakpoint
CREATE TYPE "public"."entry_cleanliness" AS ENUM('professional', 'clean', 'needs_cleaning', 'dirty');--> statement-breakpoint
CREATE TYPE "public"."entry_condition" AS ENUM('good', 'fair', 'poor', 'damaged');--> statement-breakpoint
CREATE TYPE "public"."inspection_status" AS ENUM('draft', 'final');--> statement-breakpoint
CREATE TYPE "public"."inspection_template" AS ENUM('move_in', 'move_out', 'routine', 'blank');--> statement-breakpoint
CREATE TYPE "public"."liability" AS ENUM('tenant', 'landlord', 'wear_and_tear');--> statement-breakpoint
CREATE TYPE "public"."meter_type" AS ENUM('electricity', 'gas', 'water', 'heat', 'oil', 'other');--> statement-breakpoint
CREATE TYPE "public"."photo_source" AS ENUM('camera', 'library');--> statement-breakpoint
CREATE TYPE "public"."test_result" AS ENUM('working', 'not_working', 'not_tested');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('invited', 'active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'manager', 'editor', 'viewer');--> statement-breakpoint
CREATE TYPE "public"."property_type" AS ENUM('house', 'flat', 'commercial');--> statement-breakpoint
CREATE TYPE "public"."scan_failure_reason" AS ENUM('no_receipt', 'corrupt_file', 'password_protected', 'image_too_large', 'timeout', 'extraction_failed');--> statement-breakpoint
CREATE TYPE "public"."scan_status" AS ENUM('queued', 'extracting', 'review', 'saved', 'failed');--> statement-breakpoint
CREATE TYPE "public"."service_type" AS ENUM('repair', 'service', 'install');--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_codes_email_purpose_pk" PRIMARY KEY("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"email_verified_at" timestamp (3) with time zone,
	"email_released_at" timestamp (3) with time zone,
	"password_hash" text,
	"display_name" text NOT NULL,
	"default_currency" char(3) NOT NULL,
	"is_digest_enabled" boolean DEFAULT true NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "digest_entries" (
	"user_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"due_date" date NOT NULL,
	"alert_group" "alert_group" NOT NULL,
	CONSTRAINT "digest_entries_user_id_alert_id_due_date_alert_group_pk" PRIMARY KEY("user_id","alert_id","due_date","alert_group")
);
--> statement-breakpoint
CREATE TABLE "unsubscribe_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "document_links_document_id_item_id_unique" UNIQUE("document_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"kind" "document_kind" NOT NULL,
	"title" text NOT NULL,
	"storage_key" uuid NOT NULL,
	"mime" "mime_type" NOT NULL,
	"size_bytes" integer NOT NULL,
	"uploaded_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"mime" "mime_type" NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"uploaded_by" uuid,
	"unreferenced_since" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "handovers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"from_user" uuid NOT NULL,
	"to_email" text NOT NULL,
	"scope" "handover_scope" NOT NULL,
	"item_ids" uuid[] NOT NULL,
	"document_ids" uuid[] NOT NULL,
	"message" text,
	"status" "offer_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"responded_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" "offer_kind" NOT NULL,
	"status" "offer_status" NOT NULL,
	"sender_id" uuid NOT NULL,
	"to_email" text NOT NULL,
	"recipient_id" uuid,
	"message" text,
	"group_name" text,
	"properties" jsonb NOT NULL,
	"preview" jsonb,
	"received_property_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"responded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "inspection_checks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"position" double precision NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"note" text,
	"liability" "liability",
	"cost" numeric(12, 2),
	"baseline_id" uuid,
	"kind" "check_kind" NOT NULL,
	"name" text NOT NULL,
	"location" text,
	"meter_type" "meter_type",
	"serial" text,
	"reading" text,
	"unit" text,
	"issued_count" integer,
	"returned_count" integer,
	"test_result" "test_result"
);
--> statement-breakpoint
CREATE TABLE "inspection_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"position" double precision NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"note" text,
	"liability" "liability",
	"cost" numeric(12, 2),
	"baseline_id" uuid,
	"room_id" uuid NOT NULL,
	"element" text NOT NULL,
	"condition" "entry_condition",
	"cleanliness" "entry_cleanliness",
	"quantity" integer,
	"is_missing" boolean NOT NULL,
	"item_id" uuid,
	"continues_id" uuid
);
--> statement-breakpoint
CREATE TABLE "inspection_files" (
	"property_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"storage_key" uuid NOT NULL,
	"is_signed" boolean NOT NULL,
	CONSTRAINT "inspection_files_inspection_id_storage_key_pk" PRIMARY KEY("inspection_id","storage_key")
);
--> statement-breakpoint
CREATE TABLE "inspection_photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"position" double precision NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"parent_id" uuid NOT NULL,
	"storage_key" uuid NOT NULL,
	"sha256" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"source" "photo_source" NOT NULL,
	"captured_at" text,
	"added_at" text NOT NULL,
	"author_id" uuid,
	"author_name" text,
	"caption" text,
	"rotation" integer NOT NULL,
	"ring" jsonb
);
--> statement-breakpoint
CREATE TABLE "inspection_rooms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"position" double precision NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "inspection_snapshots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"content" text NOT NULL,
	"content_hash" text NOT NULL,
	"signed_name" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"template" "inspection_template" NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"inspector_name" text,
	"attendees" jsonb NOT NULL,
	"currency" char(3) NOT NULL,
	"status" "inspection_status" DEFAULT 'draft' NOT NULL,
	"baseline_id" uuid,
	"supersedes_id" uuid,
	"holds_late_edits" boolean DEFAULT false NOT NULL,
	"signed_name" text,
	"finalised_at" timestamp (3) with time zone,
	"finalised_by" uuid,
	"received_at" timestamp (3) with time zone,
	"content_hash" text,
	"counts" jsonb,
	"pdf_key" uuid,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"name" text NOT NULL,
	"category_id" uuid,
	"category_name" text,
	"brand_id" uuid,
	"brand_name" text,
	"room" text,
	"purchase_date" date,
	"price" numeric(12, 2),
	"currency" char(3) NOT NULL,
	"seller" text,
	"serial" text,
	"model_number" text,
	"notes" text,
	"photo_key" uuid,
	"warranty_months" integer,
	"warranty_end" date,
	"has_lifetime_warranty" boolean DEFAULT false NOT NULL,
	"effective_warranty_end" date GENERATED ALWAYS AS (case when has_lifetime_warranty then null else coalesce(warranty_end, (purchase_date + make_interval(months => warranty_months))::date) end) STORED,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "brands" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "property_groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"user_id" uuid,
	"invite_email" text NOT NULL,
	"role" "role" NOT NULL,
	"status" "membership_status" NOT NULL,
	"invited_by" uuid,
	"invite_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "property_preferences" (
	"id" uuid GENERATED ALWAYS AS (property_id) STORED NOT NULL,
	"user_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"group_id" uuid,
	"muted" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "property_preferences_user_id_property_id_pk" PRIMARY KEY("user_id","property_id")
);
--> statement-breakpoint
CREATE TABLE "properties" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" "property_type" NOT NULL,
	"address" text,
	"notes" text,
	"cover_key" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"rooms" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "review_comments_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"property_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	"entry_id" uuid,
	"entry_label" text,
	"body" text NOT NULL,
	"is_reply" boolean NOT NULL,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"token" text NOT NULL,
	"recipient_name" text NOT NULL,
	"recipient_email" text,
	"message" text,
	"sent_by" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"opened_at" timestamp (3) with time zone,
	"acknowledged_at" timestamp (3) with time zone,
	"acknowledged_name" text,
	"revoked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "review_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"storage_key" uuid,
	"mime" "mime_type" NOT NULL,
	"size_bytes" integer NOT NULL,
	"status" "scan_status" NOT NULL,
	"extracted" jsonb,
	"error" "scan_failure_reason",
	"document_id" uuid,
	"attempt_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"service_record_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "service_attachments_service_record_id_document_id_unique" UNIQUE("service_record_id","document_id")
);
--> statement-breakpoint
CREATE TABLE "service_records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"schedule_id" uuid,
	"date" date NOT NULL,
	"type" "service_type" NOT NULL,
	"title" text,
	"provider" text,
	"cost" numeric(12, 2),
	"currency" char(3) NOT NULL,
	"notes" text,
	"created_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_schedules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"title" text NOT NULL,
	"interval_months" integer NOT NULL,
	"earliest_due_date" date NOT NULL,
	"next_due_date" date NOT NULL,
	"provider" text,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"scope_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"record_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "changes_record_id_table_name_scope_id_pk" PRIMARY KEY("record_id","table_name","scope_id")
);
--> statement-breakpoint
CREATE TABLE "database_epoch" (
	"epoch" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scopes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"operation" text NOT NULL,
	"result" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_windows" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_id_scopes_id_fk" FOREIGN KEY ("id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digest_entries" ADD CONSTRAINT "digest_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digest_entries" ADD CONSTRAINT "digest_entries_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unsubscribe_tokens" ADD CONSTRAINT "unsubscribe_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_links" ADD CONSTRAINT "document_links_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_links" ADD CONSTRAINT "document_links_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_links" ADD CONSTRAINT "document_links_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_storage_key_files_id_fk" FOREIGN KEY ("storage_key") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_id_offers_id_fk" FOREIGN KEY ("id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_from_user_users_id_fk" FOREIGN KEY ("from_user") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_checks" ADD CONSTRAINT "inspection_checks_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_entries" ADD CONSTRAINT "inspection_entries_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_entries" ADD CONSTRAINT "inspection_entries_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_files" ADD CONSTRAINT "inspection_files_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_files" ADD CONSTRAINT "inspection_files_storage_key_files_id_fk" FOREIGN KEY ("storage_key") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_photos" ADD CONSTRAINT "inspection_photos_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_rooms" ADD CONSTRAINT "inspection_rooms_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_snapshots" ADD CONSTRAINT "inspection_snapshots_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_baseline_id_inspections_id_fk" FOREIGN KEY ("baseline_id") REFERENCES "public"."inspections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_supersedes_id_inspections_id_fk" FOREIGN KEY ("supersedes_id") REFERENCES "public"."inspections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_finalised_by_users_id_fk" FOREIGN KEY ("finalised_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_pdf_key_files_id_fk" FOREIGN KEY ("pdf_key") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_photo_key_files_id_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brands" ADD CONSTRAINT "brands_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "property_groups" ADD CONSTRAINT "property_groups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_invite_id_offers_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "property_preferences" ADD CONSTRAINT "property_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "property_preferences" ADD CONSTRAINT "property_preferences_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "property_preferences" ADD CONSTRAINT "property_preferences_group_id_property_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."property_groups"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_id_scopes_id_fk" FOREIGN KEY ("id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_cover_key_files_id_fk" FOREIGN KEY ("cover_key") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_templates" ADD CONSTRAINT "report_templates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_comments" ADD CONSTRAINT "review_comments_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_comments" ADD CONSTRAINT "review_comments_link_id_review_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."review_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_comments" ADD CONSTRAINT "review_comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_links" ADD CONSTRAINT "review_links_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_links" ADD CONSTRAINT "review_links_sent_by_users_id_fk" FOREIGN KEY ("sent_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_storage_key_files_id_fk" FOREIGN KEY ("storage_key") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_attachments" ADD CONSTRAINT "service_attachments_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_attachments" ADD CONSTRAINT "service_attachments_service_record_id_service_records_id_fk" FOREIGN KEY ("service_record_id") REFERENCES "public"."service_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_attachments" ADD CONSTRAINT "service_attachments_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_schedule_id_service_schedules_id_fk" FOREIGN KEY ("schedule_id") REFERENCES "public"."service_schedules"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_schedules" ADD CONSTRAINT "service_schedules_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_schedules" ADD CONSTRAINT "service_schedules_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "changes" ADD CONSTRAINT "changes_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_email_index" ON "users" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_holder_per_email" ON "users" USING btree ("email") WHERE "users"."email_released_at" is null;--> statement-breakpoint
CREATE INDEX "digest_entries_item_id_index" ON "digest_entries" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "unsubscribe_tokens_user_id_index" ON "unsubscribe_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "document_links_item_id_index" ON "document_links" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "document_links_property_id_index" ON "document_links" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "documents_property_id_id_index" ON "documents" USING btree ("property_id","id");--> statement-breakpoint
CREATE INDEX "documents_storage_key_index" ON "documents" USING btree ("storage_key");--> statement-breakpoint
CREATE INDEX "files_uploaded_by_index" ON "files" USING btree ("uploaded_by");--> statement-breakpoint
CREATE INDEX "handovers_property_id_index" ON "handovers" USING btree ("property_id");--> statement-breakpoint
CREATE UNIQUE INDEX "handovers_one_pending" ON "handovers" USING btree ("property_id") WHERE "handovers"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "offers_sender_id_index" ON "offers" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "offers_recipient_id_index" ON "offers" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "offers_to_email_index" ON "offers" USING btree ("to_email") WHERE "offers"."recipient_id" is null;--> statement-breakpoint
CREATE INDEX "offers_expires_at_index" ON "offers" USING btree ("expires_at") WHERE "offers"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "inspection_checks_inspection_id_index" ON "inspection_checks" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "inspection_entries_inspection_id_index" ON "inspection_entries" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "inspection_entries_item_id_index" ON "inspection_entries" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "inspection_files_storage_key_index" ON "inspection_files" USING btree ("storage_key");--> statement-breakpoint
CREATE INDEX "inspection_photos_inspection_id_index" ON "inspection_photos" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "inspection_photos_author_id_index" ON "inspection_photos" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "inspection_rooms_inspection_id_index" ON "inspection_rooms" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "inspection_snapshots_inspection_id_index" ON "inspection_snapshots" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "inspection_snapshots_property_id_content_hash_index" ON "inspection_snapshots" USING btree ("property_id","content_hash");--> statement-breakpoint
CREATE INDEX "inspections_property_id_id_index" ON "inspections" USING btree ("property_id","id");--> statement-breakpoint
CREATE INDEX "inspections_baseline_id_index" ON "inspections" USING btree ("baseline_id");--> statement-breakpoint
CREATE INDEX "inspections_supersedes_id_index" ON "inspections" USING btree ("supersedes_id");--> statement-breakpoint
CREATE INDEX "inspections_pdf_key_index" ON "inspections" USING btree ("pdf_key");--> statement-breakpoint
CREATE UNIQUE INDEX "inspections_late_edits_index" ON "inspections" USING btree ("supersedes_id") WHERE "inspections"."holds_late_edits";--> statement-breakpoint
CREATE INDEX "items_property_id_id_index" ON "items" USING btree ("property_id","id");--> statement-breakpoint
CREATE INDEX "items_category_id_index" ON "items" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "items_brand_id_index" ON "items" USING btree ("brand_id");--> statement-breakpoint
CREATE INDEX "items_photo_key_index" ON "items" USING btree ("photo_key");--> statement-breakpoint
CREATE UNIQUE INDEX "brands_unique_name" ON "brands" USING btree ("user_id",lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "categories_unique_name" ON "categories" USING btree ("user_id",lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "property_groups_unique_name" ON "property_groups" USING btree ("user_id",lower("name"));--> statement-breakpoint
CREATE INDEX "memberships_property_id_index" ON "memberships" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "memberships_invite_id_index" ON "memberships" USING btree ("invite_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_invite_per_email" ON "memberships" USING btree ("property_id","invite_email") WHERE "memberships"."status" = 'invited';--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_active_per_user" ON "memberships" USING btree ("user_id","property_id") WHERE "memberships"."status" = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_owner" ON "memberships" USING btree ("property_id") WHERE "memberships"."role" = 'owner' and "memberships"."status" = 'active';--> statement-breakpoint
CREATE INDEX "property_preferences_property_id_index" ON "property_preferences" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "property_preferences_group_id_index" ON "property_preferences" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "properties_owner_id_index" ON "properties" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "properties_cover_key_index" ON "properties" USING btree ("cover_key");--> statement-breakpoint
CREATE INDEX "report_templates_user_id_id_index" ON "report_templates" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "review_comments_link_id_index" ON "review_comments" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "review_comments_inspection_id_index" ON "review_comments" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "review_comments_author_id_index" ON "review_comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "review_links_inspection_id_index" ON "review_links" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "review_links_property_id_index" ON "review_links" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "review_links_sent_by_index" ON "review_links" USING btree ("sent_by");--> statement-breakpoint
CREATE INDEX "scans_user_id_id_index" ON "scans" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "scans_storage_key_index" ON "scans" USING btree ("storage_key");--> statement-breakpoint
CREATE INDEX "service_attachments_document_id_index" ON "service_attachments" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "service_attachments_property_id_index" ON "service_attachments" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "service_records_property_id_id_index" ON "service_records" USING btree ("property_id","id");--> statement-breakpoint
CREATE INDEX "service_records_item_id_index" ON "service_records" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "service_records_schedule_id_date_index" ON "service_records" USING btree ("schedule_id","date");--> statement-breakpoint
CREATE INDEX "service_schedules_property_id_id_index" ON "service_schedules" USING btree ("property_id","id");--> statement-breakpoint
CREATE INDEX "service_schedules_item_id_index" ON "service_schedules" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "changes_scope_id_version_index" ON "changes" USING btree ("scope_id","version");