-- Up Migration

CREATE TABLE school (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  name text NOT NULL,
  time_zone text NOT NULL,
  class_ids text[] NOT NULL, -- In display order.
  reference_monday date NOT NULL,
  reference_parity text NOT NULL CHECK (reference_parity IN ('A', 'B')),
  periods jsonb NOT NULL,
  holidays jsonb NOT NULL,
  subjects jsonb NOT NULL,
  allergens jsonb NOT NULL,
  legal_notice_url text,
  privacy_policy_url text
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  is_disabled boolean NOT NULL DEFAULT false, -- Set by disable-user, cleared by set-password.
  missing_since timestamptz, -- Set by --disable-missing, cleared when a file lists the user again.
  is_active boolean GENERATED ALWAYS AS (NOT is_disabled AND missing_since IS NULL) STORED,
  role text NOT NULL DEFAULT 'student' CHECK (role IN ('student', 'teacher')),
  class_ids text[] NOT NULL DEFAULT '{}',
  teacher_code text,
  notify_enabled boolean NOT NULL DEFAULT true,
  quiet_hours boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- An Argon2id hash over all accounts of the last imported file.
CREATE TABLE account_import (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  fingerprint_hash text
);
INSERT INTO account_import DEFAULT VALUES;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  push_token text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The columns that rate-limiter-flexible expects.
CREATE TABLE sign_in_attempts (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Changes with every change of the plan. Random, because a counter repeats after a restore.
CREATE TABLE plan_revision (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  revision uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO plan_revision DEFAULT VALUES;

-- One row per published date.
CREATE TABLE plan_days (
  date date PRIMARY KEY,
  announcements jsonb NOT NULL
);

CREATE TABLE substitutions (
  id uuid PRIMARY KEY,
  date date NOT NULL REFERENCES plan_days ON DELETE CASCADE,
  period_from integer NOT NULL,
  period_to integer NOT NULL,
  is_break_supervision boolean NOT NULL,
  class_ids text[] NOT NULL,
  subject text NOT NULL,
  original_subject text,
  original_teacher text,
  substitute_teacher text,
  room text,
  original_room text,
  kind text NOT NULL
    CHECK (kind IN ('substitute', 'cancelled', 'roomChange', 'shifted', 'exam', 'other')),
  note text,
  hash text NOT NULL,
  removed boolean NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON substitutions (date);

CREATE TABLE menu_days (
  date date PRIMARY KEY,
  closed boolean NOT NULL,
  dishes jsonb NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE imports (
  name text PRIMARY KEY,
  claimed_tick timestamptz NOT NULL DEFAULT '-infinity',
  succeeded_at timestamptz,
  warnings text[] NOT NULL DEFAULT '{}',
  failed_at timestamptz,
  error_message text
);
INSERT INTO imports (name) VALUES ('plan'), ('menu');
