DROP INDEX `calls_doctor_date`;--> statement-breakpoint
CREATE INDEX `calls_doctor_date` ON `calls` (`doctor_id`,`call_date`,`feedback_score`);