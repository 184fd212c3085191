CREATE TABLE `view_summaries` (
	`call_id` text NOT NULL,
	`collateral_id` text NOT NULL,
	`collateral_version` integer,
	`slide_indexes` text NOT NULL,
	`seconds` text NOT NULL,
	FOREIGN KEY (`call_id`) REFERENCES `calls`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `view_summaries_call` ON `view_summaries` (`call_id`);--> statement-breakpoint
INSERT INTO `view_summaries`
SELECT `call_id`, `collateral_id`, `collateral_version`, group_concat(`slide_index`), group_concat(`seconds`)
FROM `view_events` WHERE `call_id` IS NOT NULL
GROUP BY `call_id`, `collateral_id`, `collateral_version`;--> statement-breakpoint
CREATE TABLE `__new_sample_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`call_id` text NOT NULL,
	`rep_id` text NOT NULL,
	`product` text NOT NULL,
	`qty` integer NOT NULL,
	`lot_number` text,
	FOREIGN KEY (`call_id`) REFERENCES `calls`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
INSERT INTO `__new_sample_lines`
SELECT `sample_lines`.`id`, `call_id`, `rep_id`, `product`, `qty`, `lot_number`
FROM `sample_lines` JOIN `calls` ON `calls`.`id` = `call_id`;--> statement-breakpoint
DROP TABLE `sample_lines`;--> statement-breakpoint
ALTER TABLE `__new_sample_lines` RENAME TO `sample_lines`;--> statement-breakpoint
CREATE INDEX `sample_lines_call` ON `sample_lines` (`call_id`);--> statement-breakpoint
CREATE INDEX `sample_lines_lot` ON `sample_lines` (`product`,`lot_number`,`rep_id`,`qty`);