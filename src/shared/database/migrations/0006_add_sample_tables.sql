CREATE TABLE `sample_flags` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`call_id` text NOT NULL,
	`kind` text NOT NULL,
	`product` text NOT NULL,
	`lot_number` text,
	`allowed_qty` integer NOT NULL,
	`given_qty` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sample_flags_call` ON `sample_flags` (`call_id`);--> statement-breakpoint
CREATE TABLE `sample_reviews` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`sync_state` text DEFAULT 'synced' NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`call_id` text NOT NULL,
	`rep_id` text NOT NULL,
	`territory_id` text,
	`created_by` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sample_reviews_call` ON `sample_reviews` (`call_id`);--> statement-breakpoint
CREATE TABLE `stock_movements` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`sync_state` text DEFAULT 'synced' NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`rep_id` text NOT NULL,
	`territory_id` text,
	`kind` text NOT NULL,
	`product` text NOT NULL,
	`lot_number` text NOT NULL,
	`expiry_date` text NOT NULL,
	`qty` integer NOT NULL,
	`created_by` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stock_movements_lot` ON `stock_movements` (`rep_id`,`product`,`lot_number`,`created_at`);--> statement-breakpoint
CREATE INDEX `stock_movements_unsent` ON `stock_movements` (`sync_state`) WHERE sync_state <> 'synced';--> statement-breakpoint
CREATE INDEX `sample_lines_lot` ON `sample_lines` (`product`,`lot_number`);