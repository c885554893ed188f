DROP INDEX "alarms_history";--> statement-breakpoint
DROP INDEX "alarms_history_of_code";--> statement-breakpoint
CREATE INDEX "alarms_history" ON "alarms" USING btree ("org_id","severity","raised_at","id","asset_id") WHERE state = 'closed';--> statement-breakpoint
CREATE INDEX "alarms_history_of_code" ON "alarms" USING btree ("org_id","fault_code","severity","raised_at","id","asset_id") WHERE state = 'closed';--> statement-breakpoint
-- A machine's throws lie between those of all others, each on another page.
ALTER TABLE "points_samples"
	DROP CONSTRAINT "points_samples_org_id_asset_id_at_id_pk",
	ADD CONSTRAINT "points_samples_org_id_asset_id_at_id_pk" PRIMARY KEY("org_id","asset_id","at","id") INCLUDE ("direction","throw_time_ms","peak_current_a");
