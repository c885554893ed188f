ALTER TABLE "unsent_orders" ADD COLUMN "sent_to" text;--> statement-breakpoint
-- An order with a hold may be in the system that is connected now.
UPDATE "unsent_orders" SET
	"sent_to" = coalesce((
		SELECT concat_ws(' ', "settings" ->> 'baseUrl', "settings" ->> 'siteId', "settings" ->> 'client')
		FROM "maintenance_systems" WHERE "org_id" = "unsent_orders"."org_id"
	), 'an earlier system'),
	"hold_until" = "hold_until" + interval '10 minutes'
WHERE "hold_until" IS NOT NULL;--> statement-breakpoint
UPDATE "maintenance_systems" SET "settings" =
	'{"assetsAs": "equipment", "sendAsCompleted": true, "leaveOpenFor": ["TEMPORARY_REPAIR"]}'::jsonb
	|| CASE "settings" ->> 'type'
		WHEN 'adapterA' THEN '{"workType": "CM", "priorities": {}}'::jsonb
		ELSE '{"notificationType": "M2", "priorities": {"critical": "1", "major": "2", "minor": "3", "info": "4"}}'::jsonb
	END
	|| "settings";
