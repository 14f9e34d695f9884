CREATE TABLE "earlier_marks" (
	"user_id" text COLLATE "C" NOT NULL,
	"mark" text COLLATE "C" NOT NULL,
	"replaced_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "earlier_marks_user_id_mark_pk" PRIMARY KEY("user_id","mark")
);
--> statement-breakpoint
CREATE TABLE "ended_shares" (
	"user_id" text COLLATE "C" NOT NULL,
	"other_id" text COLLATE "C" NOT NULL,
	"share_id" text COLLATE "C" NOT NULL,
	"display_name" text NOT NULL,
	"reason" text NOT NULL,
	"ended_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "ended_shares_user_id_other_id_pk" PRIMARY KEY("user_id","other_id")
);
--> statement-breakpoint
CREATE TABLE "relay_positions" (
	"sign_in_id" text COLLATE "C" NOT NULL,
	"source" text COLLATE "C" NOT NULL,
	"seq" bigint NOT NULL,
	CONSTRAINT "relay_positions_sign_in_id_source_pk" PRIMARY KEY("sign_in_id","source")
);
--> statement-breakpoint
CREATE TABLE "removed_accounts" (
	"user_id" text COLLATE "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
DROP INDEX "records_by_seq";--> statement-breakpoint
DROP INDEX "records_by_time";--> statement-breakpoint
ALTER TABLE "feeds" ADD COLUMN "version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "feeds" ADD COLUMN "mark" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "feeds" ADD COLUMN "bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "feeds" ADD COLUMN "phone_heard_at_ms" bigint;--> statement-breakpoint
ALTER TABLE "feeds" ADD COLUMN "sign_in_ended_by" text;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "changed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "settings_fields_at" jsonb;--> statement-breakpoint
ALTER TABLE "earlier_marks" ADD CONSTRAINT "earlier_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ended_shares" ADD CONSTRAINT "ended_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "relay_positions" ADD CONSTRAINT "relay_positions_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "earlier_marks_replaced_at_index" ON "earlier_marks" USING btree ("replaced_at");--> statement-breakpoint
CREATE INDEX "records_by_seq" ON "records" USING btree ("user_id","seq") WHERE seq > 0 and not by_server;--> statement-breakpoint
CREATE INDEX "records_by_time" ON "records" USING btree ("user_id","at_ms","id") WHERE not deleted;--> statement-breakpoint
-- Each feed keeps the mark that phones already hold for it. The server works out the status anew.
UPDATE "feeds" SET
	"status" = "status" || '{"outdated": true}',
	"mark" = (
		SELECT left(encode(sha256(convert_to("body"::text, 'UTF8')), 'hex'), 16) FROM "records"
		WHERE "user_id" = "feeds"."user_id" AND "seq" = "feeds"."seq" LIMIT 1
	),
	("bytes", "phone_heard_at_ms") = (
		SELECT coalesce(sum(octet_length("body"::text)), 0),
			floor(extract(epoch FROM max("changed_at") FILTER (WHERE NOT "by_server" AND "type" <> 'alarm')) * 1000)
		FROM "records" WHERE "user_id" = "feeds"."user_id"
	);--> statement-breakpoint
-- A bolus that was dated in the future gets the time when it was stored, as a change that phones pull.
WITH "ahead" AS (
	SELECT "user_id", "id", row_number() OVER (PARTITION BY "user_id" ORDER BY "seq") AS "place"
	FROM "records"
	WHERE "type" = 'bolus' AND "at_ms" > extract(epoch FROM "changed_at" + interval '5 minutes') * 1000
), "stamped" AS (
	UPDATE "records" SET
		"seq" = "feeds"."seq" + "place",
		"body" = jsonb_set("body"::jsonb, '{data,receivedAt}',
			to_jsonb(to_char("changed_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')))::json
	FROM "ahead" JOIN "feeds" USING ("user_id")
	WHERE "records"."user_id" = "ahead"."user_id" AND "records"."id" = "ahead"."id"
	RETURNING "records"."user_id", "records"."seq"
)
UPDATE "feeds" SET "seq" = "latest"."seq"
FROM (SELECT "user_id", max("seq") AS "seq" FROM "stamped" GROUP BY "user_id") AS "latest"
WHERE "feeds"."user_id" = "latest"."user_id";
