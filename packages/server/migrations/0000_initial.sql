CREATE TYPE "public"."command_error" AS ENUM('relayRefused', 'relayUnavailable', 'wrongPassword', 'notInPairingMode', 'expired', 'panelArmed', 'onBackupPower', 'upgradeInProgress');--> statement-breakpoint
CREATE TYPE "public"."command_status" AS ENUM('pending', 'sent', 'acked', 'failed', 'timedOut');--> statement-breakpoint
CREATE TYPE "public"."command_type" AS ENUM('pair', 'arm', 'disarm', 'settings', 'numbers', 'schedules', 'firmware', 'status');--> statement-breakpoint
CREATE TYPE "public"."event_source" AS ENUM('app', 'keypad', 'rfid', 'call', 'sms', 'schedule', 'panel');--> statement-breakpoint
CREATE TYPE "public"."event_type" AS ENUM('intrusion', 'armed', 'disarmed', 'exitStarted', 'entryStarted', 'powerLost', 'powerRestored', 'lowBackup', 'tamper', 'firmware', 'offline');--> statement-breakpoint
CREATE TYPE "public"."contact_kind" AS ENUM('alarmCall', 'sms');--> statement-breakpoint
CREATE TYPE "public"."firmware_status" AS ENUM('idle', 'requested', 'downloading', 'installing', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."panel_state" AS ENUM('disarmed', 'exitDelay', 'armed', 'entryDelay', 'alarm', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."power_source" AS ENUM('mains', 'backup');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'member');--> statement-breakpoint
CREATE TYPE "public"."schedule_action" AS ENUM('arm', 'disarm');--> statement-breakpoint
CREATE TYPE "public"."site_type" AS ENUM('home', 'shop', 'office');--> statement-breakpoint
CREATE TABLE "commands" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"panel_id" uuid,
	"user_id" uuid NOT NULL,
	"sim_number" text NOT NULL,
	"type" "command_type" NOT NULL,
	"status" "command_status" DEFAULT 'pending' NOT NULL,
	"payload" jsonb,
	"error" "command_error",
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "pairing_offers" (
	"command_id" uuid PRIMARY KEY NOT NULL,
	"pairing_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"panel_id" uuid NOT NULL,
	"type" "event_type" NOT NULL,
	"zone" integer,
	"source" "event_source" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sequence" integer NOT NULL,
	"user_id" uuid,
	"caller_label" text
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"panel_id" uuid NOT NULL,
	"pairing_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	CONSTRAINT "reports_panel_id_pairing_id_sequence_pk" PRIMARY KEY("panel_id","pairing_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "contact_numbers" (
	"panel_id" uuid NOT NULL,
	"kind" "contact_kind" NOT NULL,
	"slot" integer NOT NULL,
	"number" text NOT NULL,
	"label" text NOT NULL,
	CONSTRAINT "contact_numbers_panel_id_kind_slot_pk" PRIMARY KEY("panel_id","kind","slot")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"panel_id" uuid NOT NULL,
	"invited_by" uuid NOT NULL,
	"email" text NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	CONSTRAINT "invites_panel_id_email_unique" UNIQUE("panel_id","email")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"panel_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_panel_id_user_id_pk" PRIMARY KEY("panel_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "panels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"name" text NOT NULL,
	"site_type" "site_type" NOT NULL,
	"zones" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"sim_number" text NOT NULL,
	"pairing_id" uuid NOT NULL,
	"pairing_key" text,
	"paired_at" timestamp (3) with time zone NOT NULL,
	"state" "panel_state" NOT NULL,
	"delay_ends_at" timestamp (3) with time zone,
	"power_source" "power_source" NOT NULL,
	"backup_minutes_left" integer,
	"firmware_version" text NOT NULL,
	"firmware_status" "firmware_status" NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"exit_delay_sec" integer NOT NULL,
	"entry_delay_sec" integer NOT NULL,
	"siren_on" boolean NOT NULL,
	"timezone" text NOT NULL,
	"alarm_call_number_count" integer,
	"sms_number_count" integer,
	"schedule_count" integer,
	"snapshot_sequence" integer DEFAULT 0 NOT NULL,
	"settings_sequence" integer DEFAULT 0 NOT NULL,
	"name_sequence" integer DEFAULT 0 NOT NULL,
	"site_type_sequence" integer DEFAULT 0 NOT NULL,
	"numbers_sequence" integer DEFAULT 0 NOT NULL,
	"schedules_sequence" integer DEFAULT 0 NOT NULL,
	"next_poll_at" timestamp (3) with time zone,
	"last_polled_at" timestamp (3) with time zone,
	"poll_deadline_at" timestamp (3) with time zone,
	"firmware_deadline_at" timestamp (3) with time zone,
	"is_firmware_stalled" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"panel_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"id" uuid NOT NULL,
	"days" integer[] NOT NULL,
	"time" text NOT NULL,
	"action" "schedule_action" NOT NULL,
	"enabled" boolean NOT NULL,
	CONSTRAINT "schedules_panel_id_position_pk" PRIMARY KEY("panel_id","position")
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"session_id" uuid NOT NULL,
	"notification_id" uuid NOT NULL,
	"panel_id" uuid,
	"notification" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "deliveries_session_id_notification_id_pk" PRIMARY KEY("session_id","notification_id")
);
--> statement-breakpoint
CREATE TABLE "escalations" (
	"user_id" uuid NOT NULL,
	"notification_id" uuid NOT NULL,
	"panel_id" uuid NOT NULL,
	"notification" jsonb NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "escalations_user_id_notification_id_pk" PRIMARY KEY("user_id","notification_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_panel_id_panels_id_fk" FOREIGN KEY ("panel_id") REFERENCES "public"."panels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_offers" ADD CONSTRAINT "pairing_offers_command_id_commands_id_fk" FOREIGN KEY ("command_id") REFERENCES "public"."commands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_panel_id_panels_id_fk" FOREIGN KEY ("panel_id") REFERENCES "public"."panels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_panel_id_panels_id_fk" FOREIGN KEY ("panel_id") REFERENCES "public"."panels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_numbers" ADD CONSTRAINT "contact_numbers_panel_id_panels_id_fk" FOREIGN KEY ("panel_id") REFERENCES "public"."panels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_panel_id_panels_id_fk" FOREIGN KEY ("panel_id") REFERENCES "public"."panels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_panel_id_panels_id_fk" FOREIGN KEY ("panel_id") REFERENCES "public"."panels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_panel_id_panels_id_fk" FOREIGN KEY ("panel_id") REFERENCES "public"."panels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_panel_id_panels_id_fk" FOREIGN KEY ("panel_id") REFERENCES "public"."panels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "escalations" ADD CONSTRAINT "escalations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "escalations" ADD CONSTRAINT "escalations_panel_id_panels_id_fk" FOREIGN KEY ("panel_id") REFERENCES "public"."panels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "commands_one_arming_in_flight" ON "commands" USING btree ("panel_id") WHERE type in ('arm', 'disarm') and status in ('pending', 'sent');--> statement-breakpoint
CREATE UNIQUE INDEX "commands_one_change_in_flight" ON "commands" USING btree ("panel_id","type") WHERE type not in ('arm', 'disarm', 'status') and status in ('pending', 'sent');--> statement-breakpoint
CREATE UNIQUE INDEX "commands_one_pairing_in_flight" ON "commands" USING btree ("sim_number") WHERE type = 'pair' and status in ('pending', 'sent');--> statement-breakpoint
CREATE INDEX "commands_expires_at_index" ON "commands" USING btree ("expires_at") WHERE status in ('pending', 'sent');--> statement-breakpoint
CREATE INDEX "commands_panel_id_created_at_index" ON "commands" USING btree ("panel_id","created_at");--> statement-breakpoint
CREATE INDEX "commands_user_id_index" ON "commands" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "commands_created_at_index" ON "commands" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "events_panel_id_at_sequence_id_index" ON "events" USING btree ("panel_id","at","sequence","id");--> statement-breakpoint
CREATE INDEX "events_panel_id_type_at_sequence_id_index" ON "events" USING btree ("panel_id","type","at","sequence","id");--> statement-breakpoint
CREATE INDEX "events_user_id_index" ON "events" USING btree ("user_id") WHERE user_id is not null;--> statement-breakpoint
CREATE INDEX "invites_email_index" ON "invites" USING btree ("email");--> statement-breakpoint
CREATE INDEX "invites_invited_by_index" ON "invites" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "invites_expires_at_index" ON "invites" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "panels_paired_sim_number" ON "panels" USING btree ("sim_number") WHERE pairing_key is not null;--> statement-breakpoint
CREATE INDEX "panels_next_poll_at_index" ON "panels" USING btree ("next_poll_at");--> statement-breakpoint
CREATE INDEX "panels_poll_deadline_at_index" ON "panels" USING btree ("poll_deadline_at") WHERE poll_deadline_at is not null;--> statement-breakpoint
CREATE INDEX "panels_firmware_deadline_at_index" ON "panels" USING btree ("firmware_deadline_at") WHERE firmware_deadline_at is not null;--> statement-breakpoint
CREATE INDEX "deliveries_panel_id_index" ON "deliveries" USING btree ("panel_id");--> statement-breakpoint
CREATE INDEX "deliveries_created_at_index" ON "deliveries" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "escalations_panel_id_index" ON "escalations" USING btree ("panel_id");--> statement-breakpoint
CREATE INDEX "escalations_due_at_index" ON "escalations" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "rate_limits_expires_at_index" ON "rate_limits" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "sign_in_challenges_expires_at_index" ON "sign_in_challenges" USING btree ("expires_at");