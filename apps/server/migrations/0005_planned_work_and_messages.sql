CREATE TABLE "messages" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL,
	"user_ids" text[] NOT NULL,
	"severity" text NOT NULL,
	"alarm_id" uuid,
	"notice" integer NOT NULL,
	"texts" json NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "messages_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "planned_work" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"node_id" text NOT NULL,
	"reason" text NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"ends_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"concluded" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "planned_work_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "off_duty_until" timestamp(3) with time zone;