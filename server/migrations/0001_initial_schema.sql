CREATE TABLE `identities` (
	`provider` enum('email','apple','google') NOT NULL,
	`subject` varchar(255) NOT NULL,
	`user_id` char(36) NOT NULL,
	`refresh_token` text,
	CONSTRAINT `identities_provider_subject_pk` PRIMARY KEY(`provider`,`subject`)
);
--> statement-breakpoint
CREATE TABLE `rate_limits` (
	`key` varchar(255) NOT NULL,
	`points` int NOT NULL DEFAULT 0,
	`expire` bigint unsigned,
	CONSTRAINT `rate_limits_key` PRIMARY KEY(`key`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` char(64) NOT NULL,
	`user_id` char(36) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_token_hash` PRIMARY KEY(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_tokens` (
	`token_hash` char(64) NOT NULL,
	`email` varchar(254) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	`used_at` datetime(3),
	CONSTRAINT `sign_in_tokens_token_hash` PRIMARY KEY(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` char(36) NOT NULL,
	`email` varchar(254),
	`display_name` varchar(60),
	`primary_sport` varchar(64),
	`secondary_sports` mediumtext NOT NULL,
	`level` enum('recreational','amateur','semi-pro','pro'),
	`reminder_time` varchar(5),
	`timezone` varchar(64) NOT NULL DEFAULT 'UTC',
	`onboarding_completed` boolean NOT NULL DEFAULT false,
	`revision` bigint NOT NULL DEFAULT 0,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `users_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` char(36) NOT NULL,
	`user_id` char(36) NOT NULL,
	`type` enum('training','competition','recovery') NOT NULL,
	`sport_id` varchar(64) NOT NULL,
	`recorded_at` varchar(40) NOT NULL,
	`recorded_at_utc` datetime(3) NOT NULL,
	`local_date` date NOT NULL,
	`duration_sec` tinyint NOT NULL,
	`sleep_quality` tinyint NOT NULL,
	`sleep_hours` double,
	`soreness` tinyint NOT NULL,
	`nutrition` tinyint NOT NULL,
	`mental_energy` tinyint NOT NULL,
	`performance` tinyint,
	`audio_key` varchar(128),
	`audio_media_type` varchar(32),
	`audio_received_at` datetime(3),
	`waveform` mediumtext,
	`transcript` text,
	`transcript_edited` boolean NOT NULL DEFAULT false,
	`status` enum('recorded','uploaded','transcribed','analysed','failed') NOT NULL,
	`fail_reason` enum('transcription_failed','analysis_failed'),
	`summary` text,
	`revision` bigint NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	CONSTRAINT `entries_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `entry_tombstones` (
	`user_id` char(36) NOT NULL,
	`entry_id` char(36) NOT NULL,
	`revision` bigint NOT NULL,
	CONSTRAINT `entry_tombstones_user_id_entry_id_pk` PRIMARY KEY(`user_id`,`entry_id`)
);
--> statement-breakpoint
CREATE TABLE `insights` (
	`entry_id` char(36) NOT NULL,
	`id` char(36) NOT NULL,
	`kind` enum('suggestions','support','medical') NOT NULL,
	`learning` text NOT NULL,
	`suggestions` mediumtext NOT NULL,
	`suggestion_evidence` mediumtext NOT NULL,
	`topics` mediumtext NOT NULL,
	`show_support_link` boolean NOT NULL,
	`model` varchar(255) NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `insights_entry_id` PRIMARY KEY(`entry_id`)
);
--> statement-breakpoint
CREATE TABLE `jobs` (
	`entry_id` char(36) NOT NULL,
	`user_id` char(36) NOT NULL,
	`run_at` datetime(3) NOT NULL,
	`lease_token` char(36),
	`attempt_count` int NOT NULL,
	CONSTRAINT `jobs_entry_id` PRIMARY KEY(`entry_id`)
);
--> statement-breakpoint
CREATE TABLE `orphaned_audio` (
	`audio_key` varchar(128) NOT NULL,
	`delete_at` datetime(3) NOT NULL,
	CONSTRAINT `orphaned_audio_audio_key` PRIMARY KEY(`audio_key`)
);
--> statement-breakpoint
CREATE TABLE `active_days` (
	`user_id` char(36) NOT NULL,
	`local_date` date NOT NULL,
	`counts_toward_founding` boolean NOT NULL,
	CONSTRAINT `active_days_user_id_local_date_pk` PRIMARY KEY(`user_id`,`local_date`)
);
--> statement-breakpoint
CREATE TABLE `applications` (
	`id` char(36) NOT NULL,
	`user_id` char(36) NOT NULL,
	`sport` varchar(64) NOT NULL,
	`level` enum('recreational','amateur','semi-pro','pro') NOT NULL,
	`motivation` varchar(300) NOT NULL,
	`status` enum('pending','invited','rejected') NOT NULL,
	`submitted_at` datetime(3) NOT NULL,
	CONSTRAINT `applications_id` PRIMARY KEY(`id`),
	CONSTRAINT `applications_userId_unique` UNIQUE(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `cohorts` (
	`cohort_number` int AUTO_INCREMENT NOT NULL,
	`redeemed_count` int NOT NULL DEFAULT 0,
	`created_at` datetime(3) NOT NULL,
	`closed_at` datetime(3),
	CONSTRAINT `cohorts_cohort_number` PRIMARY KEY(`cohort_number`)
);
--> statement-breakpoint
CREATE TABLE `founding_counter` (
	`id` int NOT NULL,
	`last_number` int NOT NULL DEFAULT 0,
	CONSTRAINT `founding_counter_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `invites` (
	`code` char(8) NOT NULL,
	`cohort_number` int NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`applicant_id` char(36),
	`redeemed_at` datetime(3),
	CONSTRAINT `invites_code` PRIMARY KEY(`code`)
);
--> statement-breakpoint
CREATE TABLE `memberships` (
	`user_id` char(36) NOT NULL,
	`cohort_number` int NOT NULL,
	`invite_code` char(8) NOT NULL,
	`founding_number` int,
	`window_start` date,
	`window_end` date,
	`active_day_count` int NOT NULL DEFAULT 0,
	`founding_day_count` int NOT NULL DEFAULT 0,
	`space_unlocked` boolean NOT NULL DEFAULT false,
	`lifetime_access` boolean NOT NULL DEFAULT false,
	`joined_at` datetime(3) NOT NULL,
	CONSTRAINT `memberships_user_id` PRIMARY KEY(`user_id`),
	CONSTRAINT `memberships_inviteCode_unique` UNIQUE(`invite_code`),
	CONSTRAINT `memberships_foundingNumber_unique` UNIQUE(`founding_number`)
);
--> statement-breakpoint
CREATE TABLE `syntheses` (
	`id` char(36) NOT NULL,
	`user_id` char(36) NOT NULL,
	`period` enum('week','month') NOT NULL,
	`end_date` date NOT NULL,
	`is_calendar_week` boolean NOT NULL,
	`content` mediumtext,
	`generated_at` datetime(3),
	CONSTRAINT `syntheses_id` PRIMARY KEY(`id`),
	CONSTRAINT `syntheses_user_end_date` UNIQUE(`user_id`,`is_calendar_week`,`end_date`,`period`)
);
--> statement-breakpoint
ALTER TABLE `identities` ADD CONSTRAINT `identities_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `entries` ADD CONSTRAINT `entries_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `entry_tombstones` ADD CONSTRAINT `entry_tombstones_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `insights` ADD CONSTRAINT `insights_entry_id_entries_id_fk` FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `jobs` ADD CONSTRAINT `jobs_entry_id_entries_id_fk` FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `active_days` ADD CONSTRAINT `active_days_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `applications` ADD CONSTRAINT `applications_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `invites` ADD CONSTRAINT `invites_cohort_number_cohorts_cohort_number_fk` FOREIGN KEY (`cohort_number`) REFERENCES `cohorts`(`cohort_number`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `invites` ADD CONSTRAINT `invites_applicant_id_users_id_fk` FOREIGN KEY (`applicant_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `memberships` ADD CONSTRAINT `memberships_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `memberships` ADD CONSTRAINT `memberships_cohort_number_cohorts_cohort_number_fk` FOREIGN KEY (`cohort_number`) REFERENCES `cohorts`(`cohort_number`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `memberships` ADD CONSTRAINT `memberships_invite_code_invites_code_fk` FOREIGN KEY (`invite_code`) REFERENCES `invites`(`code`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `syntheses` ADD CONSTRAINT `syntheses_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `rate_limits_expire` ON `rate_limits` (`expire`);--> statement-breakpoint
CREATE INDEX `sessions_expires_at` ON `sessions` (`expires_at`);--> statement-breakpoint
CREATE INDEX `sign_in_tokens_email` ON `sign_in_tokens` (`email`);--> statement-breakpoint
CREATE INDEX `sign_in_tokens_expires_at` ON `sign_in_tokens` (`expires_at`);--> statement-breakpoint
CREATE INDEX `users_email` ON `users` (`email`);--> statement-breakpoint
CREATE INDEX `entries_user_revision` ON `entries` (`user_id`,`revision`);--> statement-breakpoint
CREATE INDEX `entries_user_local_date` ON `entries` (`user_id`,`local_date`);--> statement-breakpoint
CREATE INDEX `entries_user_recorded_at` ON `entries` (`user_id`,`recorded_at_utc`);--> statement-breakpoint
CREATE INDEX `entry_tombstones_user_revision` ON `entry_tombstones` (`user_id`,`revision`);--> statement-breakpoint
CREATE INDEX `jobs_run_at` ON `jobs` (`run_at`);--> statement-breakpoint
CREATE INDEX `orphaned_audio_delete_at` ON `orphaned_audio` (`delete_at`);--> statement-breakpoint
CREATE INDEX `applications_status_submitted_at` ON `applications` (`status`,`submitted_at`);