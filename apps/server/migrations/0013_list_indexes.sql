DROP INDEX "assets_name";--> statement-breakpoint
CREATE INDEX "alarms_assets_of_severity" ON "alarms" USING btree ("org_id","severity","asset_id" collate "C") WHERE state = 'closed';--> statement-breakpoint
CREATE INDEX "assets_name" ON "assets" USING btree ("org_id","level","name","id","retired","type");