ALTER TABLE "identities" ADD COLUMN "apple_token" "bytea";--> statement-breakpoint
ALTER TABLE "sign_ins" ADD COLUMN "used_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "signed_in_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
CREATE INDEX "sign_ins_used_at_index" ON "sign_ins" USING btree ("used_at");