CREATE TABLE "clocks" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"written_at" timestamp(3) with time zone NOT NULL,
	"table_revisions" jsonb DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"org_id" uuid NOT NULL,
	"caller_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"answer" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "idempotency_records_caller_id_key_pk" PRIMARY KEY("caller_id","key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"key_check" text NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"salt" text NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"refreshed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"admin" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"contract_active" boolean DEFAULT true NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"area_ids" text[] DEFAULT '{}' NOT NULL,
	"notifications" jsonb DEFAULT '{"critical":true,"major":true,"assigned":true}'::jsonb NOT NULL,
	"password_hash" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "password_links" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "password_links_token_hash" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "alarm_events" (
	"org_id" uuid NOT NULL,
	"alarm_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"event" jsonb NOT NULL,
	CONSTRAINT "alarm_events_org_id_alarm_id_position_pk" PRIMARY KEY("org_id","alarm_id","position")
);
--> statement-breakpoint
CREATE TABLE "alarms" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"reference" text NOT NULL,
	"asset_id" text NOT NULL,
	"fault_code" text NOT NULL,
	"severity" text NOT NULL,
	"description" text NOT NULL,
	"source" text NOT NULL,
	"state" text NOT NULL,
	"occurrences" integer NOT NULL,
	"raised_at" timestamp(3) with time zone NOT NULL,
	"acknowledged_at" timestamp(3) with time zone,
	"cleared_at" timestamp(3) with time zone,
	"closed_at" timestamp(3) with time zone,
	"assignee_id" uuid,
	"resolution_code" text,
	"resolution_note" text,
	"work_order_id" text,
	"work_order_sync" text NOT NULL,
	"work_order_attempts" integer NOT NULL,
	"work_order_retry_at" timestamp(3) with time zone,
	"work_order_error" text,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"events" jsonb NOT NULL,
	"event_count" integer NOT NULL,
	"notice" integer NOT NULL,
	"alerted_at" timestamp(3) with time zone NOT NULL,
	"signals" jsonb NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "alarms_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "settled_spells" (
	"org_id" uuid NOT NULL,
	"alarm_id" uuid NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"cleared_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "settled_spells_org_id_alarm_id_started_at_pk" PRIMARY KEY("org_id","alarm_id","started_at")
);
--> statement-breakpoint
CREATE TABLE "alert_batches" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"due_at" timestamp(3) with time zone,
	"lease_id" uuid,
	"queued_at" timestamp(3) with time zone NOT NULL,
	"alerts" json NOT NULL,
	"failed_rounds" integer DEFAULT 0 NOT NULL,
	"sent" json DEFAULT '{}'::json NOT NULL,
	CONSTRAINT "alert_batches_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "asset_imports" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"done" integer NOT NULL,
	"total" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "asset_monitoring" (
	"org_id" uuid NOT NULL,
	"asset_id" text NOT NULL,
	"monitoring" jsonb NOT NULL,
	CONSTRAINT "asset_monitoring_org_id_asset_id_pk" PRIMARY KEY("org_id","asset_id")
);
--> statement-breakpoint
CREATE TABLE "assets" (
	"org_id" uuid NOT NULL,
	"id" text NOT NULL,
	"parent_id" text,
	"ancestor_ids" text[] DEFAULT '{}' NOT NULL,
	"level" text NOT NULL,
	"name" text NOT NULL,
	"type" text DEFAULT 'other' NOT NULL,
	"status" text DEFAULT 'unknown' NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"access_lat" double precision,
	"access_lng" double precision,
	"km_post" double precision,
	"track_side" text DEFAULT 'none' NOT NULL,
	"guide_photos" text[] DEFAULT '{}' NOT NULL,
	"status_updated_at" timestamp(3) with time zone NOT NULL,
	"retired" boolean DEFAULT false NOT NULL,
	"failed_below" integer DEFAULT 0 NOT NULL,
	"degraded_below" integer DEFAULT 0 NOT NULL,
	"unknown_below" integer DEFAULT 0 NOT NULL,
	"ok_below" integer DEFAULT 0 NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "assets_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"asset_type" text NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"url" text NOT NULL,
	"language" text NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_contacts" (
	"org_id" uuid NOT NULL,
	"key_id" uuid NOT NULL,
	"last_contact_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "feed_contacts_org_id_key_id_pk" PRIMARY KEY("org_id","key_id")
);
--> statement-breakpoint
CREATE TABLE "points_samples" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"asset_id" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"direction" text NOT NULL,
	"throw_time_ms" double precision NOT NULL,
	"peak_current_a" double precision NOT NULL,
	CONSTRAINT "points_samples_org_id_asset_id_at_id_pk" PRIMARY KEY("org_id","asset_id","at","id")
);
--> statement-breakpoint
CREATE TABLE "rejected_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"event_id" text,
	"asset_id" text,
	"code" text NOT NULL,
	"detail" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seen_events" (
	"org_id" uuid NOT NULL,
	"event_id" text NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "seen_events_org_id_event_id_pk" PRIMARY KEY("org_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"text" text NOT NULL,
	"screenshot_url" text,
	"app_version" text NOT NULL,
	"device" text NOT NULL,
	"screen" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "feedback_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "action_outcomes" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"fault_code" text NOT NULL,
	"action_id" text NOT NULL,
	"alarm_id" uuid NOT NULL,
	"fixed" boolean NOT NULL,
	"counted" boolean NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "action_outcomes_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "guides" (
	"org_id" uuid NOT NULL,
	"fault_code" text NOT NULL,
	"draft" jsonb,
	"version" integer NOT NULL,
	"tallies" jsonb NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "guides_org_id_fault_code_pk" PRIMARY KEY("org_id","fault_code")
);
--> statement-breakpoint
CREATE TABLE "logbook_entries" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"asset_id" text NOT NULL,
	"alarm_id" uuid,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"photo_urls" text[] NOT NULL,
	"guided_path" text[] NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "logbook_entries_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "feed_keys_key_hash" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"contract_active" boolean DEFAULT true NOT NULL,
	"demo" boolean DEFAULT false NOT NULL,
	"support_phone" text DEFAULT '' NOT NULL,
	"support_email" text DEFAULT '' NOT NULL,
	"mms_type" text DEFAULT 'none' NOT NULL,
	"languages" text[] NOT NULL,
	"resolution_codes" text[] NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "points_predictions" (
	"org_id" uuid NOT NULL,
	"asset_id" text NOT NULL,
	"computed_at" timestamp(3) with time zone NOT NULL,
	"failure_prob7d" double precision NOT NULL,
	"drivers" jsonb NOT NULL,
	CONSTRAINT "points_predictions_org_id_asset_id_pk" PRIMARY KEY("org_id","asset_id")
);
--> statement-breakpoint
CREATE TABLE "tracks" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"version" text NOT NULL,
	"lines" jsonb NOT NULL,
	"line_count" integer NOT NULL,
	"point_count" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "maintenance_systems" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"settings" jsonb NOT NULL,
	"encrypted_secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unsent_orders" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"due_at" timestamp(3) with time zone,
	"lease_id" uuid,
	"creating" boolean DEFAULT false NOT NULL,
	"hold_until" timestamp(3) with time zone,
	CONSTRAINT "unsent_orders_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "idempotency_records_org_id_created_at_index" ON "idempotency_records" USING btree ("org_id","created_at");--> statement-breakpoint
CREATE INDEX "push_tokens_org_id_user_id_index" ON "push_tokens" USING btree ("org_id","user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session_id_index" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_org_id_index" ON "users" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "alarms_reference" ON "alarms" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "alarms_revision" ON "alarms" USING btree ("org_id","revision","id");--> statement-breakpoint
CREATE INDEX "alarms_live" ON "alarms" USING btree ("org_id","asset_id") WHERE state <> 'closed' or cleared_at is null;--> statement-breakpoint
CREATE INDEX "alarms_open" ON "alarms" USING btree ("org_id","raised_at","id") WHERE state <> 'closed';--> statement-breakpoint
CREATE INDEX "alarms_history" ON "alarms" USING btree ("org_id","severity","raised_at","id") WHERE state = 'closed';--> statement-breakpoint
CREATE INDEX "alarms_history_of_code" ON "alarms" USING btree ("org_id","fault_code","severity","raised_at","id") WHERE state = 'closed';--> statement-breakpoint
CREATE INDEX "alarms_history_of_asset" ON "alarms" USING btree ("org_id","asset_id","fault_code","raised_at","severity","id") WHERE state = 'closed';--> statement-breakpoint
CREATE INDEX "alarms_closed_at" ON "alarms" USING btree ("org_id","closed_at") WHERE state = 'closed';--> statement-breakpoint
CREATE INDEX "alarms_work_order_failed" ON "alarms" USING btree ("org_id") WHERE work_order_sync = 'failed';--> statement-breakpoint
CREATE INDEX "alert_batches_org_id_due_at_index" ON "alert_batches" USING btree ("org_id","due_at");--> statement-breakpoint
CREATE INDEX "assets_org_id_parent_id_index" ON "assets" USING btree ("org_id","parent_id");--> statement-breakpoint
CREATE INDEX "assets_org_id_revision_id_index" ON "assets" USING btree ("org_id","revision","id");--> statement-breakpoint
CREATE INDEX "documents_org_id_index" ON "documents" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "rejected_events_org_id_received_at_id_index" ON "rejected_events" USING btree ("org_id","received_at","id");--> statement-breakpoint
CREATE INDEX "feedback_org_id_created_at_id_index" ON "feedback" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "action_outcomes_action" ON "action_outcomes" USING btree ("org_id","fault_code","action_id","alarm_id");--> statement-breakpoint
CREATE INDEX "logbook_entries_org_id_revision_id_index" ON "logbook_entries" USING btree ("org_id","revision","id");--> statement-breakpoint
CREATE INDEX "logbook_entries_org_id_created_at_id_index" ON "logbook_entries" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "logbook_entries_org_id_asset_id_created_at_id_index" ON "logbook_entries" USING btree ("org_id","asset_id","created_at","id");--> statement-breakpoint
CREATE INDEX "logbook_entries_org_id_author_id_created_at_id_index" ON "logbook_entries" USING btree ("org_id","author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "logbook_entries_org_id_alarm_id_index" ON "logbook_entries" USING btree ("org_id","alarm_id");--> statement-breakpoint
CREATE UNIQUE INDEX "organisations_name" ON "organisations" USING btree (lower("name"));--> statement-breakpoint
CREATE INDEX "unsent_orders_org_id_due_at_index" ON "unsent_orders" USING btree ("org_id","due_at");