CREATE TABLE "feed_alerts" (
	"org_id" uuid NOT NULL,
	"cause" text NOT NULL,
	"alerted_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "feed_alerts_org_id_cause_pk" PRIMARY KEY("org_id","cause")
);--> statement-breakpoint
ALTER TABLE "seen_events" DROP CONSTRAINT "seen_events_org_id_event_id_pk";--> statement-breakpoint
ALTER TABLE "feed_contacts" ADD COLUMN "sends_heartbeats" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "feed_contacts" ADD COLUMN "silence_reported" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "seen_events" ADD COLUMN "digest" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "seen_events" ADD CONSTRAINT "seen_events_org_id_event_id_digest_pk" PRIMARY KEY("org_id","event_id","digest");
