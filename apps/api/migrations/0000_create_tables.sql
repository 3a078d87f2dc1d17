CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"locale" text NOT NULL,
	"link_token_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_link_token_hash_unique" UNIQUE("link_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"locale" text NOT NULL,
	"requires_own_key" boolean DEFAULT false NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"apple_subject" text,
	"apple_refresh_token" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_apple_subject_unique" UNIQUE("apple_subject")
);
--> statement-breakpoint
CREATE TABLE "card_submissions" (
	"owner_id" uuid NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"field_updated_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"slug" text NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"company" text,
	"state" text NOT NULL,
	"deduplication_key" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "card_submissions_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "card_submissions_owner_id_deduplication_key_unique" UNIQUE("owner_id","deduplication_key")
);
--> statement-breakpoint
CREATE TABLE "own_cards" (
	"owner_id" uuid NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"field_updated_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"slug" text NOT NULL,
	"name" text NOT NULL,
	"role" text,
	"company" text,
	"phone" text,
	"email" text,
	"website" text,
	"pass_serial" text NOT NULL,
	CONSTRAINT "own_cards_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "own_cards_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "wallet_pass_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "images" (
	"owner_id" uuid NOT NULL,
	"contact_id" text COLLATE "C" NOT NULL,
	"file_name" text NOT NULL,
	CONSTRAINT "images_owner_id_contact_id_file_name_pk" PRIMARY KEY("owner_id","contact_id","file_name")
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"owner_id" uuid NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"field_updated_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"company" text,
	"role" text,
	"phones" text[] NOT NULL,
	"emails" text[] NOT NULL,
	"home_city" text,
	"family_location" text,
	"birthday" jsonb,
	"card_image_path" text,
	"source" text NOT NULL,
	"device_contact_id" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "contacts_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"owner_id" uuid NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"field_updated_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"original" text NOT NULL,
	"ai_draft" text,
	"sent" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "feedback_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "intro_suggestions" (
	"owner_id" uuid NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"field_updated_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"first_contact_id" text COLLATE "C" NOT NULL,
	"second_contact_id" text COLLATE "C" NOT NULL,
	"seek_need_id" text COLLATE "C" NOT NULL,
	"offer_need_id" text COLLATE "C" NOT NULL,
	"score" double precision NOT NULL,
	"state" text NOT NULL,
	"later_until" timestamp(3) with time zone,
	CONSTRAINT "intro_suggestions_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"owner_id" uuid NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"field_updated_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"results" jsonb,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "messages_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "needs" (
	"owner_id" uuid NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"field_updated_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"contact_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"sentence" text NOT NULL,
	"topic" text NOT NULL,
	"note_id" text COLLATE "C",
	"active" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "needs_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"owner_id" uuid NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"field_updated_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"contact_id" text COLLATE "C" NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "notes_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"owner_id" uuid NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"field_updated_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"contact_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"due_at" timestamp(3) with time zone,
	"state" text NOT NULL,
	"snoozed_until" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "tasks_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "applied_changes" (
	"owner_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	"rejection" jsonb,
	CONSTRAINT "applied_changes_owner_id_change_id_pk" PRIMARY KEY("owner_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"owner_id" uuid NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"revision" bigint NOT NULL,
	"type" text NOT NULL,
	CONSTRAINT "tombstones_owner_id_id_type_pk" PRIMARY KEY("owner_id","id","type")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_submissions" ADD CONSTRAINT "card_submissions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "own_cards" ADD CONSTRAINT "own_cards_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_pass_tokens" ADD CONSTRAINT "wallet_pass_tokens_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_contact_fk" FOREIGN KEY ("owner_id","contact_id") REFERENCES "public"."contacts"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intro_suggestions" ADD CONSTRAINT "intro_suggestions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intro_suggestions" ADD CONSTRAINT "intro_suggestions_first_contact_fk" FOREIGN KEY ("owner_id","first_contact_id") REFERENCES "public"."contacts"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intro_suggestions" ADD CONSTRAINT "intro_suggestions_second_contact_fk" FOREIGN KEY ("owner_id","second_contact_id") REFERENCES "public"."contacts"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "needs" ADD CONSTRAINT "needs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "needs" ADD CONSTRAINT "needs_contact_fk" FOREIGN KEY ("owner_id","contact_id") REFERENCES "public"."contacts"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_contact_fk" FOREIGN KEY ("owner_id","contact_id") REFERENCES "public"."contacts"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_contact_fk" FOREIGN KEY ("owner_id","contact_id") REFERENCES "public"."contacts"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_changes" ADD CONSTRAINT "applied_changes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_owner_id_index" ON "sessions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "card_submissions_owner_id_revision_id_index" ON "card_submissions" USING btree ("owner_id","revision","id") WHERE revision > 0;--> statement-breakpoint
CREATE INDEX "own_cards_owner_id_revision_id_index" ON "own_cards" USING btree ("owner_id","revision","id") WHERE revision > 0;--> statement-breakpoint
CREATE INDEX "wallet_pass_tokens_owner_id_index" ON "wallet_pass_tokens" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "contacts_owner_id_revision_id_index" ON "contacts" USING btree ("owner_id","revision","id") WHERE revision > 0;--> statement-breakpoint
CREATE INDEX "feedback_owner_id_revision_id_index" ON "feedback" USING btree ("owner_id","revision","id") WHERE revision > 0;--> statement-breakpoint
CREATE INDEX "intro_suggestions_owner_id_revision_id_index" ON "intro_suggestions" USING btree ("owner_id","revision","id") WHERE revision > 0;--> statement-breakpoint
CREATE INDEX "intro_suggestions_first_contact_index" ON "intro_suggestions" USING btree ("owner_id","first_contact_id");--> statement-breakpoint
CREATE INDEX "intro_suggestions_second_contact_index" ON "intro_suggestions" USING btree ("owner_id","second_contact_id");--> statement-breakpoint
CREATE INDEX "messages_owner_id_revision_id_index" ON "messages" USING btree ("owner_id","revision","id") WHERE revision > 0;--> statement-breakpoint
CREATE INDEX "needs_owner_id_revision_id_index" ON "needs" USING btree ("owner_id","revision","id") WHERE revision > 0;--> statement-breakpoint
CREATE INDEX "needs_contact_index" ON "needs" USING btree ("owner_id","contact_id");--> statement-breakpoint
CREATE INDEX "notes_owner_id_revision_id_index" ON "notes" USING btree ("owner_id","revision","id") WHERE revision > 0;--> statement-breakpoint
CREATE INDEX "notes_contact_index" ON "notes" USING btree ("owner_id","contact_id");--> statement-breakpoint
CREATE INDEX "tasks_owner_id_revision_id_index" ON "tasks" USING btree ("owner_id","revision","id") WHERE revision > 0;--> statement-breakpoint
CREATE INDEX "tasks_contact_index" ON "tasks" USING btree ("owner_id","contact_id");--> statement-breakpoint
CREATE INDEX "tombstones_owner_id_revision_id_index" ON "tombstones" USING btree ("owner_id","revision","id") WHERE revision > 0;