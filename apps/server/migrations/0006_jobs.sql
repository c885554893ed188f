CREATE TABLE "job_leases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"renewed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key" text NOT NULL,
	"data" jsonb,
	"due_at" timestamp(3) with time zone NOT NULL,
	"delayed_at" timestamp(3) with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"lease_id" uuid,
	CONSTRAINT "jobs_org_id_name_key_pk" PRIMARY KEY("org_id","name","key")
);
--> statement-breakpoint
DROP INDEX "unsent_orders_org_id_due_at_index";--> statement-breakpoint
ALTER TABLE "unsent_orders" ALTER COLUMN "id" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_lease_id_job_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."job_leases"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "jobs_org_id_name_due_at_index" ON "jobs" USING btree ("org_id","name","due_at");--> statement-breakpoint
CREATE INDEX "jobs_lease_id_index" ON "jobs" USING btree ("lease_id");--> statement-breakpoint
-- Work that 0.1.0 left pending becomes jobs. Of pg-boss's jobs, only the alert
-- histories held data; the others said when to look at a table.
INSERT INTO "jobs" ("org_id", "name", "key", "data", "due_at")
SELECT "org_id", 'send-work-order', "id"::text, to_jsonb("id"), "due_at"
FROM "unsent_orders" WHERE "due_at" IS NOT NULL;--> statement-breakpoint
UPDATE "unsent_orders" SET "hold_until" = now() + interval '10 minutes' WHERE "creating";--> statement-breakpoint
DO $$ BEGIN
	IF to_regclass('pgboss.job') IS NOT NULL THEN
		INSERT INTO "jobs" ("org_id", "name", "key", "data", "due_at")
		SELECT ("data" ->> 'orgId')::uuid, "name", "id"::text, "data" -> 'data', "start_after"
		FROM pgboss.job
		WHERE "name" = 'alert-history' AND "state"::text IN ('created', 'retry', 'active');
	END IF;
END $$;--> statement-breakpoint
DROP SCHEMA IF EXISTS pgboss CASCADE;--> statement-breakpoint
ALTER TABLE "clocks" DROP COLUMN "written_at";--> statement-breakpoint
ALTER TABLE "unsent_orders" DROP COLUMN "due_at";--> statement-breakpoint
ALTER TABLE "unsent_orders" DROP COLUMN "lease_id";--> statement-breakpoint
ALTER TABLE "unsent_orders" DROP COLUMN "creating";