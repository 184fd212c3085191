CREATE TABLE `superseded_edits` (
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`local_values` text NOT NULL,
	PRIMARY KEY(`record_type`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `sync_cursors` (
	`scope` text PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`is_resetting` integer NOT NULL,
	`received_count` integer NOT NULL,
	`remaining_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_rejections` (
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`code` text NOT NULL,
	`invalid_fields` text DEFAULT '[]' NOT NULL,
	`server_record` text,
	PRIMARY KEY(`record_type`, `record_id`)
);
--> statement-breakpoint
ALTER TABLE `sync_meta` ADD `server_time` text;--> statement-breakpoint
ALTER TABLE `sync_meta` ADD `database_id` text;