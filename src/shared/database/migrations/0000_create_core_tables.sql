CREATE TABLE `call_voids` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`sync_state` text DEFAULT 'synced' NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`call_id` text NOT NULL,
	`rep_id` text NOT NULL,
	`territory_id` text,
	`created_by` text NOT NULL,
	`created_at` text NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `call_voids_call` ON `call_voids` (`call_id`);--> statement-breakpoint
CREATE TABLE `calls` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`sync_state` text DEFAULT 'synced' NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`rep_id` text NOT NULL,
	`territory_id` text,
	`doctor_id` text NOT NULL,
	`doctor_name` text NOT NULL,
	`doctor_class` text NOT NULL,
	`doctor_specialty` text NOT NULL,
	`plan_id` text,
	`call_date` text NOT NULL,
	`check_in_at` text NOT NULL,
	`check_out_at` text,
	`lat` real,
	`lng` real,
	`accuracy_m` real,
	`distance_m` real,
	`off_location` integer,
	`is_late` integer DEFAULT false NOT NULL,
	`products_discussed` text DEFAULT '[]' NOT NULL,
	`feedback_score` integer,
	`note` text DEFAULT '' NOT NULL,
	`next_visit` text,
	`signature` text,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `calls_rep_date` ON `calls` (`rep_id`,`call_date`);--> statement-breakpoint
CREATE INDEX `calls_doctor_date` ON `calls` (`doctor_id`,`call_date`);--> statement-breakpoint
CREATE UNIQUE INDEX `calls_single_draft` ON `calls` (`status`) WHERE status = 'draft';--> statement-breakpoint
CREATE INDEX `calls_unsent` ON `calls` (`sync_state`) WHERE sync_state <> 'synced';--> statement-breakpoint
CREATE TABLE `form_answers` (
	`id` text PRIMARY KEY NOT NULL,
	`call_id` text NOT NULL,
	`collateral_id` text NOT NULL,
	`collateral_version` integer NOT NULL,
	`question` text NOT NULL,
	`answers` text DEFAULT '[]' NOT NULL,
	`answered_at` text NOT NULL,
	FOREIGN KEY (`call_id`) REFERENCES `calls`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `form_answers_call` ON `form_answers` (`call_id`);--> statement-breakpoint
CREATE TABLE `playlist_items` (
	`collateral_id` text PRIMARY KEY NOT NULL,
	`call_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`call_id`) REFERENCES `calls`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sample_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`call_id` text NOT NULL,
	`product` text NOT NULL,
	`qty` integer NOT NULL,
	`lot_number` text,
	FOREIGN KEY (`call_id`) REFERENCES `calls`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sample_lines_call` ON `sample_lines` (`call_id`);--> statement-breakpoint
CREATE TABLE `view_events` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`sync_state` text DEFAULT 'synced' NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`call_id` text,
	`rep_id` text NOT NULL,
	`collateral_id` text NOT NULL,
	`collateral_version` integer,
	`slide_index` integer NOT NULL,
	`started_at` text NOT NULL,
	`seconds` integer NOT NULL,
	`liked` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`call_id`) REFERENCES `calls`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `view_events_call` ON `view_events` (`call_id`);--> statement-breakpoint
CREATE INDEX `view_events_unsent` ON `view_events` (`sync_state`) WHERE sync_state <> 'synced';--> statement-breakpoint
CREATE TABLE `collateral` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`products` text DEFAULT '[]' NOT NULL,
	`specialties` text DEFAULT '[]' NOT NULL,
	`tags` text DEFAULT '[]' NOT NULL,
	`priority` integer NOT NULL,
	`file_key` text NOT NULL,
	`version` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	`status` text NOT NULL,
	`approval_code` text,
	`expiry_date` text,
	`thumbnail` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `collateral_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`collateral_id` text NOT NULL,
	`version` integer NOT NULL,
	`format` text NOT NULL,
	`sha256` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`published_at` text NOT NULL,
	FOREIGN KEY (`collateral_id`) REFERENCES `collateral`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `collateral_versions_version` ON `collateral_versions` (`collateral_id`,`version`);--> statement-breakpoint
CREATE TABLE `local_copies` (
	`collateral_id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`path` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `slides` (
	`id` text PRIMARY KEY NOT NULL,
	`collateral_id` text NOT NULL,
	`version` integer NOT NULL,
	`index` integer NOT NULL,
	`kind` text NOT NULL,
	`file` text NOT NULL,
	`page` integer,
	`title` text DEFAULT '' NOT NULL,
	`topics` text DEFAULT '[]' NOT NULL,
	`hotspots` text DEFAULT '[]' NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`duration_seconds` integer,
	`form_fields` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`collateral_id`) REFERENCES `collateral`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `slides_version` ON `slides` (`collateral_id`,`version`,`index`);--> statement-breakpoint
CREATE TABLE `chemists` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`sync_state` text DEFAULT 'synced' NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`updated_at` text NOT NULL,
	`field_updated_at` text DEFAULT '{}' NOT NULL,
	`changed_fields` text,
	`deleted_at` text,
	`owner_id` text NOT NULL,
	`territory_id` text,
	`name` text NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`phone` text,
	`lat` real,
	`lng` real,
	`tagged_at` text
);
--> statement-breakpoint
CREATE INDEX `chemists_unsent` ON `chemists` (`sync_state`) WHERE sync_state <> 'synced';--> statement-breakpoint
CREATE TABLE `doctors` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`sync_state` text DEFAULT 'synced' NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`updated_at` text NOT NULL,
	`field_updated_at` text DEFAULT '{}' NOT NULL,
	`changed_fields` text,
	`deleted_at` text,
	`owner_id` text NOT NULL,
	`territory_id` text,
	`name` text NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`phone` text,
	`lat` real,
	`lng` real,
	`tagged_at` text,
	`registry_id` text,
	`specialty` text NOT NULL,
	`clinic` text DEFAULT '' NOT NULL,
	`class` text NOT NULL,
	`monthly_call_target` integer,
	`interests` text DEFAULT '[]' NOT NULL,
	`active` integer DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE INDEX `doctors_owner` ON `doctors` (`owner_id`);--> statement-breakpoint
CREATE INDEX `doctors_unsent` ON `doctors` (`sync_state`) WHERE sync_state <> 'synced';--> statement-breakpoint
CREATE TABLE `catalog_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`is_retired` integer DEFAULT false NOT NULL,
	`competitor_brands` text DEFAULT '[]' NOT NULL,
	`yearly_sample_limit` integer,
	`requires_signature` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `territories` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`parent_id` text,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`auth_id` text NOT NULL,
	`name` text NOT NULL,
	`email` text NOT NULL,
	`role` text NOT NULL,
	`manager_id` text,
	`territory_id` text,
	`active` integer DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE `call_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`sync_state` text DEFAULT 'synced' NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`updated_at` text NOT NULL,
	`field_updated_at` text DEFAULT '{}' NOT NULL,
	`changed_fields` text,
	`deleted_at` text,
	`rep_id` text NOT NULL,
	`territory_id` text,
	`doctor_id` text NOT NULL,
	`date` text NOT NULL,
	`status` text DEFAULT 'planned' NOT NULL,
	`sort_order` integer DEFAULT 0 NOT NULL,
	`source_call_id` text
);
--> statement-breakpoint
CREATE INDEX `call_plans_rep_date` ON `call_plans` (`rep_id`,`date`);--> statement-breakpoint
CREATE INDEX `call_plans_doctor_date` ON `call_plans` (`doctor_id`,`date`);--> statement-breakpoint
CREATE INDEX `call_plans_unsent` ON `call_plans` (`sync_state`) WHERE sync_state <> 'synced';--> statement-breakpoint
CREATE TABLE `geofences` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`sync_state` text DEFAULT 'synced' NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`updated_at` text NOT NULL,
	`field_updated_at` text DEFAULT '{}' NOT NULL,
	`changed_fields` text,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`territory_id` text,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`radius_m` integer NOT NULL,
	`label` text NOT NULL,
	`doctor_id` text
);
--> statement-breakpoint
CREATE TABLE `rcpa_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`sync_state` text DEFAULT 'synced' NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`updated_at` text NOT NULL,
	`field_updated_at` text DEFAULT '{}' NOT NULL,
	`changed_fields` text,
	`deleted_at` text,
	`rep_id` text NOT NULL,
	`territory_id` text,
	`chemist_id` text NOT NULL,
	`chemist_name` text NOT NULL,
	`doctor_id` text NOT NULL,
	`doctor_name` text NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rcpa_entries_rep_date` ON `rcpa_entries` (`rep_id`,`date`);--> statement-breakpoint
CREATE INDEX `rcpa_entries_doctor` ON `rcpa_entries` (`doctor_id`);--> statement-breakpoint
CREATE INDEX `rcpa_entries_chemist` ON `rcpa_entries` (`chemist_id`);--> statement-breakpoint
CREATE INDEX `rcpa_entries_unsent` ON `rcpa_entries` (`sync_state`) WHERE sync_state <> 'synced';--> statement-breakpoint
CREATE TABLE `rcpa_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`product` text,
	`brand` text NOT NULL,
	`is_own` integer NOT NULL,
	`units` integer NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `rcpa_entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `rcpa_lines_entry` ON `rcpa_lines` (`entry_id`);--> statement-breakpoint
CREATE TABLE `sync_meta` (
	`id` integer PRIMARY KEY NOT NULL,
	`last_master_sync` text,
	`last_tx_sync` text,
	`last_error` text,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `user_sync_times` (
	`user_id` text PRIMARY KEY NOT NULL,
	`last_sync_at` text NOT NULL
);
