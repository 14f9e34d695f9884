CREATE TABLE "deleted_accounts" (
	"user_id" text COLLATE "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "feeds" ADD COLUMN "state" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "feeds" ADD COLUMN "published" json;--> statement-breakpoint
ALTER TABLE "feeds" ADD COLUMN "sign_in_ended_at_ms" bigint;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "since_ms" bigint;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "paused_until_ms" bigint;--> statement-breakpoint
CREATE INDEX "shares_paused_until_ms_index" ON "shares" USING btree ("paused_until_ms");--> statement-breakpoint
-- Each dose and alarm gets an age. It counts from its date, or later if its sender's clock was found
-- to be behind, but from no later than its arrival allows.
WITH "dated" AS (
	SELECT "user_id", "id",
		CASE WHEN "body"->'data'->>'finishedAt' ~ '^2.*Z$'
			THEN extract(epoch FROM (rtrim(left("body"->'data'->>'finishedAt', 23), 'Z') || 'Z')::timestamptz) * 1000
			ELSE "at_ms"
		END + greatest(0, ("body"->'data'->>'clockBehindMs')::numeric, (
			SELECT max(("noted"->>'serverMs')::numeric - ("noted"->>'phoneMs')::numeric)
			FROM jsonb_array_elements(coalesce("status"->'alarms', '[]') || coalesce("status"#>'{recent,bolus}', '[]')) AS "noted"
			WHERE "noted"->>'id' = "records"."id"
		)) AS "date_ms",
		extract(epoch FROM least(
			("body"->'data'->>'receivedAt')::timestamptz,
			"changed_at" + CASE WHEN "type" = 'alarm' THEN interval '0' ELSE interval '5 minutes' END
		)) * 1000 AS "latest_ms"
	FROM "records" JOIN "feeds" USING ("user_id")
	WHERE "type" IN ('bolus', 'injection', 'alarm')
)
UPDATE "records" SET
	"since_ms" = least("date_ms", "latest_ms"),
	"body" = CASE WHEN ("body"->'data')::jsonb ?| array['clockBehindMs', 'receivedAt']
		THEN ("body"::jsonb #- '{data,clockBehindMs}' #- '{data,receivedAt}')::json
		ELSE "body"
	END
FROM "dated" WHERE "records"."user_id" = "dated"."user_id" AND "records"."id" = "dated"."id";--> statement-breakpoint
-- No account has a dosing phone yet, so none is watched until its phone has published a status.
UPDATE "feeds" SET
	"silent_at_ms" = NULL,
	"sign_in_ended_at_ms" = extract(epoch FROM now()) * 1000,
	"state" = jsonb_strip_nulls(jsonb_build_object(
		'real', (
			SELECT true FROM "records"
			WHERE "user_id" = "feeds"."user_id" AND "type" = 'device' AND "body"->'data'->>'serial' NOT LIKE 'SIM-%'
			LIMIT 1
		),
		'holding', (
			SELECT jsonb_agg(jsonb_build_object(
				'id', "id", 'code', "code", 'deviceId', "body"->'data'->>'deviceId', 'sinceMs', "since_ms"
			)) FROM (
				SELECT DISTINCT ON (1) "body"->'data'->>'code' AS "code", "id", "since_ms", "body" FROM "records"
				WHERE "user_id" = "feeds"."user_id" AND "type" = 'alarm'
				ORDER BY 1, "status"->'alarms' @> jsonb_build_array(jsonb_build_object('id', "id")) DESC,
					"at_ms" DESC
			) AS "newest" WHERE "body"->'data'->>'endedAt' IS NULL
		),
		'silenceAlarmIds', (
			SELECT jsonb_agg("id") FROM "records"
			WHERE "user_id" = "feeds"."user_id" AND "type" = 'alarm' AND "by_server"
				AND "body"->'data'->>'endedAt' IS NULL
		)
	));--> statement-breakpoint
ALTER TABLE "feeds" DROP COLUMN "status";--> statement-breakpoint
ALTER TABLE "feeds" DROP COLUMN "phone_heard_at_ms";
