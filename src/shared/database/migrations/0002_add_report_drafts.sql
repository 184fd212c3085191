CREATE TABLE `report_drafts` (
	`call_id` text PRIMARY KEY NOT NULL,
	`form_values` text NOT NULL,
	FOREIGN KEY (`call_id`) REFERENCES `calls`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `calls_date` ON `calls` (`call_date`,`check_in_at`);--> statement-breakpoint
CREATE INDEX `calls_doctor_name` ON `calls` (`doctor_name`);