CREATE TABLE `download_requests` (
	`collateral_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `view_checkpoints` (
	`id` text PRIMARY KEY NOT NULL,
	`call_id` text,
	`rep_id` text NOT NULL,
	`collateral_id` text NOT NULL,
	`collateral_version` integer NOT NULL,
	`slide_index` integer NOT NULL,
	`started_at` text NOT NULL,
	`seconds` integer NOT NULL,
	`liked` integer NOT NULL,
	FOREIGN KEY (`call_id`) REFERENCES `calls`(`id`) ON UPDATE no action ON DELETE cascade
);
