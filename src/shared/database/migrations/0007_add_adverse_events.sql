CREATE TABLE `adverse_events` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`sync_state` text DEFAULT 'synced' NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`rep_id` text NOT NULL,
	`territory_id` text,
	`call_id` text,
	`reported_at` text NOT NULL,
	`product` text DEFAULT '' NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`is_serious` integer,
	`reporter_type` text,
	`reporter_name` text DEFAULT '' NOT NULL,
	`reporter_contact` text DEFAULT '' NOT NULL,
	`patient_age_group` text,
	`patient_sex` text,
	`received_at` text,
	`forwarded_at` text
);
--> statement-breakpoint
CREATE INDEX `adverse_events_call` ON `adverse_events` (`call_id`);--> statement-breakpoint
CREATE INDEX `adverse_events_unsent` ON `adverse_events` (`sync_state`) WHERE sync_state <> 'synced';