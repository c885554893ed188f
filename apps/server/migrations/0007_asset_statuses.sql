CREATE TABLE "asset_search_texts" (
	"org_id" uuid NOT NULL,
	"id" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "asset_search_texts_org_id_id_pk" PRIMARY KEY("org_id","id")
);--> statement-breakpoint
CREATE TABLE "asset_statuses" (
	"org_id" uuid NOT NULL,
	"id" text NOT NULL,
	"status" text DEFAULT 'unknown' NOT NULL,
	"status_updated_at" timestamp(3) with time zone NOT NULL,
	"failed_below" integer DEFAULT 0 NOT NULL,
	"degraded_below" integer DEFAULT 0 NOT NULL,
	"unknown_below" integer DEFAULT 0 NOT NULL,
	"ok_below" integer DEFAULT 0 NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "asset_statuses_org_id_id_pk" PRIMARY KEY("org_id","id")
);--> statement-breakpoint
DROP INDEX "alarms_work_order_failed";--> statement-breakpoint
DROP INDEX "alarms_history";--> statement-breakpoint
DROP INDEX "alarms_history_of_code";--> statement-breakpoint
DROP INDEX "alarms_history_of_asset";--> statement-breakpoint
CREATE INDEX "asset_statuses_org_id_revision_id_index" ON "asset_statuses" USING btree ("org_id","revision","id");--> statement-breakpoint
CREATE INDEX "alarms_history_of_severity" ON "alarms" USING btree ("org_id","severity","raised_at","id","asset_id","closed_at") WHERE state = 'closed';--> statement-breakpoint
CREATE INDEX "alarms_history_of_assignee" ON "alarms" USING btree ("org_id","assignee_id","raised_at","id","closed_at") WHERE state = 'closed';--> statement-breakpoint
CREATE INDEX "alarms_work_order_digits" ON "alarms" USING btree ("org_id",regexp_replace("work_order_id", '[^0-9]', '', 'g')) WHERE work_order_id is not null;--> statement-breakpoint
CREATE INDEX "alarms_work_order_unsent" ON "alarms" USING btree ("org_id","work_order_sync") WHERE work_order_sync in ('pending', 'failed');--> statement-breakpoint
CREATE INDEX "assets_parent" ON "assets" USING btree ("org_id","parent_id");--> statement-breakpoint
CREATE INDEX "assets_type" ON "assets" USING btree ("org_id","type","id");--> statement-breakpoint
CREATE INDEX "assets_name" ON "assets" USING btree ("org_id","level","name","id");--> statement-breakpoint
CREATE INDEX "assets_lower_id" ON "assets" USING btree ("org_id",lower("id"));--> statement-breakpoint
CREATE INDEX "assets_ancestors" ON "assets" USING gin ("ancestor_ids");--> statement-breakpoint
CREATE INDEX "alarms_history" ON "alarms" USING btree ("org_id","raised_at","id","asset_id","severity","fault_code","closed_at") WHERE state = 'closed';--> statement-breakpoint
CREATE INDEX "alarms_history_of_code" ON "alarms" USING btree ("org_id","fault_code","raised_at","id","asset_id","severity","closed_at") WHERE state = 'closed';--> statement-breakpoint
CREATE INDEX "alarms_history_of_asset" ON "alarms" USING btree ("org_id","asset_id","fault_code","raised_at","severity","id","closed_at") WHERE state = 'closed';--> statement-breakpoint
INSERT INTO "asset_statuses" ("org_id", "id", "status", "status_updated_at", "failed_below", "degraded_below", "unknown_below", "ok_below", "revision")
SELECT "org_id", "id", "status", "status_updated_at", "failed_below", "degraded_below", "unknown_below", "ok_below", "revision" FROM "assets";--> statement-breakpoint
ALTER TABLE "assets" DROP COLUMN "status";--> statement-breakpoint
ALTER TABLE "assets" DROP COLUMN "status_updated_at";--> statement-breakpoint
ALTER TABLE "assets" DROP COLUMN "failed_below";--> statement-breakpoint
ALTER TABLE "assets" DROP COLUMN "degraded_below";--> statement-breakpoint
ALTER TABLE "assets" DROP COLUMN "unknown_below";--> statement-breakpoint
ALTER TABLE "assets" DROP COLUMN "ok_below";--> statement-breakpoint
ANALYZE "assets", "asset_statuses", "alarms";
