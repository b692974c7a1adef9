-- Keeps an instance of the previous release from writing between the copy and the truncation.
LOCK TABLE "users", "entries";--> statement-breakpoint
CREATE TABLE "checkpoints" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"replaced_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "checkpoints_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "diary_key" (
	"fingerprint" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "checkpoint" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "wrapped_key" "bytea";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "key_id" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "preferences" "bytea";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "preferences_stamp" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "entry_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "entry_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "checkpoints" ADD CONSTRAINT "checkpoints_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "checkpoints_replaced_at_index" ON "checkpoints" USING btree ("replaced_at");--> statement-breakpoint
-- SQL has no access to DIARY_KEY. entries/format1.ts encrypts these rows and moves them back.
CREATE TABLE "format1_entries" AS TABLE "entries";--> statement-breakpoint
ALTER TABLE "format1_entries" ADD PRIMARY KEY ("user_id","id");--> statement-breakpoint
TRUNCATE "entries";--> statement-breakpoint
ALTER TABLE "entries" DROP COLUMN "content";--> statement-breakpoint
ALTER TABLE "entries" DROP COLUMN "other_versions";--> statement-breakpoint
ALTER TABLE "entries" DROP COLUMN "updated_at";--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "imported" boolean NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "history" "bytea" NOT NULL;
