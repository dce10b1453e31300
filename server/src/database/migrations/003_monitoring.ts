import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type health_band as enum ('normal', 'warning', 'fault');
    create type alert_severity as enum ('warning', 'fault');
    create type alert_metric as enum ('vibRmsMmS', 'sensorOffline', 'batteryPct');
    create type mode_change_state as enum ('open', 'relearn', 'ignored');
    create type push_message_kind as enum ('learning', 'warning', 'fault', 'repair', 'relearning');

    -- Every report rewrites these columns. Leaving them unindexed keeps the updates heap-only.
    alter table motors
      add column state_version integer not null default 0,
      add column stage_reading_count integer not null default 0 check (stage_reading_count >= 0),
      add column learning_started_at timestamptz,
      add column modes jsonb not null default '[]',
      add column recent_bands text[] not null default '{}'
        check (recent_bands <@ array['normal', 'warning', 'fault']),
      add column alerted_band health_band not null default 'normal',
      add column unmatched_reading_count integer not null default 0,
      add column mode_change_ignored boolean not null default false,
      add column last_repair_ended_at timestamptz,
      add column offline_alerted boolean not null default false,
      add column low_battery_alerted boolean not null default false,
      add column latest_reading_at timestamptz;

    create table readings (
      motor_id uuid not null references motors on delete cascade,
      taken_at timestamptz not null,
      vib_rms_mm_s double precision not null check (vib_rms_mm_s >= 0),
      temp_c double precision not null,
      rpm double precision not null check (rpm >= 0),
      load_pct double precision not null check (load_pct >= 0),
      run_hours_h double precision not null check (run_hours_h >= 0),
      is_learning_sample boolean not null default false,
      primary key (motor_id, taken_at)
    );

    create table captures (
      id uuid primary key default gen_random_uuid(),
      motor_id uuid not null references motors on delete cascade,
      taken_at timestamptz not null,
      sample_rate_hz integer not null check (sample_rate_hz > 0),
      rpm double precision not null check (rpm >= 0),
      waveform bytea not null,
      unique (motor_id, taken_at)
    );
    -- Float32 noise does not compress.
    alter table captures alter column waveform set storage external;
    create index on captures (taken_at);

    create table alerts (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations on delete cascade,
      motor_id uuid not null references motors on delete cascade,
      severity alert_severity not null,
      metric alert_metric not null,
      value double precision not null,
      threshold double precision not null,
      created_at timestamptz not null,
      acknowledged_by uuid references users,
      acknowledged_at timestamptz,
      escalation_due_at timestamptz,
      check ((acknowledged_by is null) = (acknowledged_at is null))
    );
    create index on alerts (org_id, created_at, id);
    create index on alerts (motor_id, created_at, id);
    create index on alerts (org_id) where acknowledged_at is null;
    create index on alerts (escalation_due_at) where escalation_due_at is not null;

    create table mode_change_events (
      id uuid primary key default gen_random_uuid(),
      motor_id uuid not null references motors on delete cascade,
      detected_at timestamptz not null,
      state mode_change_state not null default 'open',
      rpm double precision not null,
      load_pct double precision not null,
      nearest_mode_rpm double precision not null,
      nearest_mode_load_pct double precision not null
    );
    create index on mode_change_events (motor_id);
    create unique index on mode_change_events (motor_id) where state = 'open';

    create table repair_periods (
      id uuid primary key default gen_random_uuid(),
      motor_id uuid not null references motors on delete cascade,
      started_at timestamptz not null,
      ended_at timestamptz check (ended_at >= started_at)
    );
    create index on repair_periods (motor_id, started_at);
    create unique index on repair_periods (motor_id) where ended_at is null;

    -- A user without a row has every toggle on.
    create table notification_prefs (
      user_id uuid primary key references users on delete cascade,
      quick_learning boolean not null default true,
      predictive_learning boolean not null default true,
      fully_predictive boolean not null default true,
      alerts boolean not null default true,
      repair_relearn boolean not null default true
    );

    create table push_subscriptions (
      session_id uuid primary key references sessions on delete cascade,
      token text not null unique
    );

    create table push_messages (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      session_id uuid not null references push_subscriptions on delete cascade,
      kind push_message_kind not null,
      motor_id uuid not null references motors on delete cascade,
      alert_id uuid,
      title text not null,
      body text not null,
      created_at timestamptz not null
    );
    create index on push_messages (session_id, sequence_number);
    create index on push_messages (motor_id);
  `.execute(db);
}
