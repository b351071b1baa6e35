CREATE TABLE `advances` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`currency` text NOT NULL,
	`currency_exponent` integer NOT NULL,
	`assigned_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `advances_list` ON `advances` (`status`,`assigned_at`,`id`);--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`expense_id` text NOT NULL,
	`path` text,
	`thumbnail_path` text,
	`file_name` text,
	`mime_type` text NOT NULL,
	`pages` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `documents_expense_id_unique` ON `documents` (`expense_id`);--> statement-breakpoint
CREATE TABLE `expense_summaries` (
	`id` text PRIMARY KEY NOT NULL,
	`advance_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`status` text NOT NULL,
	`group_priority` integer NOT NULL,
	`is_in_queue` integer NOT NULL,
	`is_unsent` integer NOT NULL,
	`has_queued_submit` integer NOT NULL,
	`category` text,
	`total_minor` integer NOT NULL,
	`vendor_key` text,
	`invoice_key` text,
	`purchase_key` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `expense_summaries_history` ON `expense_summaries` (`advance_id`,`group_priority`,`created_at`,`search_text`);--> statement-breakpoint
CREATE INDEX `expense_summaries_spend` ON `expense_summaries` (`advance_id`,`category`,`group_priority`,`total_minor`);--> statement-breakpoint
CREATE INDEX `expense_summaries_queue` ON `expense_summaries` (`is_in_queue`,`advance_id`);--> statement-breakpoint
CREATE INDEX `expense_summaries_vendor` ON `expense_summaries` (`vendor_key`,`created_at`);--> statement-breakpoint
CREATE INDEX `expense_summaries_invoice` ON `expense_summaries` (`invoice_key`);--> statement-breakpoint
CREATE INDEX `expense_summaries_purchase` ON `expense_summaries` (`purchase_key`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`advance_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`is_deleted` integer NOT NULL,
	`record` text,
	`extract_response` text
);
--> statement-breakpoint
CREATE TABLE `key_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox_items` (
	`id` text PRIMARY KEY NOT NULL,
	`expense_id` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`is_started` integer NOT NULL,
	`attempts` integer NOT NULL,
	`next_attempt_at` integer NOT NULL,
	`last_error` text,
	`payload` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_items_expense` ON `outbox_items` (`expense_id`,`kind`);