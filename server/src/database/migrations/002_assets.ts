import { sql, type Kysely } from 'kysely';

// Each foreign key includes org_id, so a row cannot refer to another organisation's row.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type hierarchy_kind as enum ('location', 'plant', 'process');
    create type motor_status as enum ('learning', 'normal', 'warning', 'fault', 'repair');
    create type learning_stage as enum ('none', 'quick', 'predictive', 'full');
    create type bearing_maker as enum
      ('SKF', 'FAG', 'INA', 'NSK', 'NTN', 'Timken', 'Koyo', 'Nachi', 'Other');

    create table hierarchy_nodes (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations on delete cascade,
      kind hierarchy_kind not null,
      parent_id uuid check (kind <> 'location' or parent_id is null),
      name text not null check (char_length(name) between 1 and 60),
      -- Computed by the server, because lower() depends on the locale of the database.
      name_key text not null,
      unique (org_id, id),
      unique nulls not distinct (org_id, kind, parent_id, name_key),
      foreign key (org_id, parent_id) references hierarchy_nodes (org_id, id) on delete cascade
    );

    create table motors (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations on delete cascade,
      name text not null check (char_length(name) between 1 and 60),
      location_id uuid,
      plant_id uuid,
      process_id uuid,
      rated_power_kw double precision check (rated_power_kw between 0.1 and 5000),
      rated_rpm integer check (rated_rpm between 100 and 10000),
      voltage integer check (voltage > 0),
      bearing_maker bearing_maker,
      bearing_model text,
      status motor_status not null default 'learning',
      status_after_repair motor_status,
      learning_stage learning_stage not null default 'none',
      stage_started_at timestamptz,
      stage_eta_at timestamptz,
      relearning boolean not null default false,
      repair_started_at timestamptz,
      has_open_mode_change boolean not null default false,
      updated_at timestamptz not null,
      unique (org_id, id),
      foreign key (org_id, location_id) references hierarchy_nodes (org_id, id),
      foreign key (org_id, plant_id) references hierarchy_nodes (org_id, id),
      foreign key (org_id, process_id) references hierarchy_nodes (org_id, id)
    );

    -- Several organisations can register a serial. Only one registration can be confirmed.
    create table sensors (
      org_id uuid not null references organisations on delete cascade,
      id text not null check (id ~ '^[A-Z0-9-]{6,32}$'),
      motor_id uuid unique,
      mounted_at timestamptz check (mounted_at is null or motor_id is not null),
      confirmed_at timestamptz,
      key_hash text unique,
      pending_key_hash text unique,
      wifi_ssid text,
      rssi_dbm integer,
      battery_pct integer check (battery_pct between 0 and 100),
      last_report_at timestamptz,
      reported_interval_min integer not null default 60,
      primary key (org_id, id),
      foreign key (org_id, motor_id) references motors (org_id, id)
    );
    create unique index sensors_confirmed_id_key on sensors (id) where confirmed_at is not null;
  `.execute(db);
}
