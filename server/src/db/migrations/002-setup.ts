// Every key includes org_id, so that no row can point into another organization.
export const setup = `
  create table customers (
    org_id uuid not null references organizations on delete cascade,
    id uuid not null default gen_random_uuid(),
    name text collate "und-x-icu" not null check (name <> ''),
    contact_name text,
    sort_order integer not null,
    deleted_at timestamptz,
    change_no bigint not null,
    primary key (org_id, id)
  );
  create index on customers (org_id, change_no);
  create index on customers (org_id, name, id);

  create table task_groups (
    org_id uuid not null references organizations on delete cascade,
    id uuid not null default gen_random_uuid(),
    name text not null check (name <> ''),
    sort_order integer not null,
    deleted_at timestamptz,
    change_no bigint not null,
    primary key (org_id, id)
  );
  create index on task_groups (org_id, change_no);

  create table tasks (
    org_id uuid not null references organizations on delete cascade,
    id uuid not null default gen_random_uuid(),
    group_id uuid not null,
    title text not null check (title <> ''),
    sort_order integer not null,
    deleted_at timestamptz,
    change_no bigint not null,
    primary key (org_id, id),
    foreign key (org_id, group_id) references task_groups
  );
  create index on tasks (org_id, change_no);
  create index on tasks (org_id, group_id);

  create table facilities (
    org_id uuid not null references organizations on delete cascade,
    id uuid not null,
    customer_id uuid not null,
    name text collate "und-x-icu" not null check (name <> ''),
    nfc_uid text not null check (nfc_uid ~ '^[0-9A-F]{8,20}$'),
    latitude double precision not null check (latitude between -90 and 90),
    longitude double precision not null check (longitude between -180 and 180),
    address text not null,
    created_by uuid not null,
    created_at timestamptz not null default now(),
    deleted_at timestamptz,
    change_no bigint not null,
    primary key (org_id, id),
    foreign key (org_id, customer_id) references customers,
    foreign key (org_id, created_by) references users (org_id, id)
  );
  create unique index facilities_live_tag on facilities (org_id, nfc_uid) where deleted_at is null;
  create index on facilities (org_id, change_no);
  create index on facilities (org_id, customer_id);
  create index on facilities (org_id, created_by);

  -- Every tag that a facility has ever had: a phone may be offline during a re-bind.
  create table facility_tags (
    org_id uuid not null,
    facility_id uuid not null,
    nfc_uid text not null,
    primary key (org_id, facility_id, nfc_uid),
    foreign key (org_id, facility_id) references facilities on delete cascade
  );
`;
