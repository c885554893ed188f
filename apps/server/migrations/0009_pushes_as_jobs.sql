-- Alerts that 0.1.0 had not finished sending become jobs.
INSERT INTO "jobs" ("org_id", "name", "key", "data", "due_at")
SELECT "org_id", 'push-alerts', "id"::text, jsonb_build_object(
	'queuedAt', "queued_at", 'alerts', "alerts"::jsonb, 'failedRounds', "failed_rounds"
), "queued_at"
FROM "alert_batches";--> statement-breakpoint
DROP TABLE "alert_batches" CASCADE;