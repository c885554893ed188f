ALTER TABLE "action_outcomes" ALTER COLUMN "fixed" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "logbook_entries" ADD COLUMN "guided_fix" jsonb;--> statement-breakpoint
ALTER TABLE "logbook_entries" ADD COLUMN "edited_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "contacts" jsonb DEFAULT '[]'::jsonb NOT NULL;