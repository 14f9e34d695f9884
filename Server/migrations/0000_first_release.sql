CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"user_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"seq" bigint DEFAULT 0 NOT NULL,
	"status" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"silent_at_ms" bigint
);
--> statement-breakpoint
CREATE TABLE "presence" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"sign_in_id" text COLLATE "C" NOT NULL,
	"until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"sign_in_id" text COLLATE "C" NOT NULL,
	"source" text COLLATE "C" NOT NULL,
	"alarm_id" text COLLATE "C" NOT NULL,
	"seq" bigint NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "receipts_sign_in_id_source_alarm_id_pk" PRIMARY KEY("sign_in_id","source","alarm_id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"type" text NOT NULL,
	"at_ms" bigint NOT NULL,
	"seq" bigint NOT NULL,
	"first_seq" bigint NOT NULL,
	"changed_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted" boolean NOT NULL,
	"by_server" boolean NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "records_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"patient_id" text COLLATE "C" NOT NULL,
	"caregiver_id" text COLLATE "C",
	"invite_email" text NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"state" text NOT NULL,
	"start_seq" bigint DEFAULT 0 NOT NULL,
	"carried_alarm_ids" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"token" text COLLATE "C" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sign_ins_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"image" text,
	"role" text NOT NULL,
	"disclaimer_accepted_at" timestamp with time zone NOT NULL,
	"push_token" text,
	"glucose_unit" text NOT NULL,
	"therapy" jsonb,
	"settings_at_ms" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence" ADD CONSTRAINT "presence_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_caregiver_id_users_id_fk" FOREIGN KEY ("caregiver_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "credentials_user_id_index" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feeds_silent_at_ms_index" ON "feeds" USING btree ("silent_at_ms");--> statement-breakpoint
CREATE INDEX "presence_sign_in_id_index" ON "presence" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "records_by_seq" ON "records" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "records_by_time" ON "records" USING btree ("user_id","at_ms","id");--> statement-breakpoint
CREATE INDEX "events_by_time" ON "records" USING btree ("user_id","at_ms","id") WHERE type not in ('glucose', 'basalSpan');--> statement-breakpoint
CREATE INDEX "alarms_by_seq" ON "records" USING btree ("user_id","seq") WHERE type = 'alarm';--> statement-breakpoint
CREATE INDEX "shares_patient_id_index" ON "shares" USING btree ("patient_id");--> statement-breakpoint
CREATE INDEX "shares_caregiver_id_index" ON "shares" USING btree ("caregiver_id");--> statement-breakpoint
CREATE INDEX "shares_invite_email_index" ON "shares" USING btree ("invite_email");--> statement-breakpoint
CREATE UNIQUE INDEX "one_invite_per_code" ON "shares" USING btree ("invite_email","code") WHERE state = 'invited';--> statement-breakpoint
CREATE UNIQUE INDEX "one_share_per_pair" ON "shares" USING btree ("patient_id","caregiver_id") WHERE state = 'active';--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");