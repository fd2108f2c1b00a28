// No check here is stricter than the domain's schema: what a phone let someone sign must fit.
// Every foreign key leads an index, so that deleting an organization takes linear time.
export const reports = `
  create table change_counters (
    org_id uuid primary key references organizations on delete cascade,
    change_no bigint not null
  );

  create table sync_epoch (epoch uuid primary key);
  insert into sync_epoch values (gen_random_uuid());

  -- Outlives its report, so that a replay cannot bring a deleted one back.
  create table report_receipts (
    org_id uuid not null references organizations on delete cascade,
    report_id uuid not null,
    primary key (org_id, report_id)
  );

  -- For the revision of the report list. A row a user, so that colleagues never wait for each other.
  create table upload_counts (
    org_id uuid not null,
    user_id uuid not null,
    uploads bigint not null,
    primary key (org_id, user_id),
    foreign key (org_id, user_id) references users (org_id, id) on delete cascade
  );

  create table reports (
    org_id uuid not null references organizations on delete cascade,
    id uuid not null,
    facility_id uuid not null,
    customer_id uuid not null,
    user_id uuid not null,
    tag_uid text not null,
    tag_read_at timestamptz not null,
    started_at timestamptz not null,
    submitted_at timestamptz(3) not null,
    received_at timestamptz not null,
    device_lat double precision check (device_lat between -90 and 90),
    device_lng double precision check (device_lng between -180 and 180),
    device_accuracy double precision check (device_accuracy >= 0),
    -- A report never changes, so lists and totals need not count its children.
    tasks_done integer not null,
    consumable_count integer not null,
    primary key (org_id, id),
    constraint report_facility foreign key (org_id, facility_id) references facilities,
    constraint report_customer foreign key (org_id, customer_id) references customers,
    constraint report_tag foreign key (org_id, facility_id, tag_uid) references facility_tags,
    foreign key (org_id, user_id) references users (org_id, id),
    constraint tag_read_is_fresh
      check (submitted_at - tag_read_at between interval '-5 minutes' and interval '12 hours'),
    constraint report_has_work check (tasks_done > 0 or consumable_count > 0)
  );
  create index on reports (org_id, submitted_at, id);
  create index on reports (org_id, facility_id, submitted_at, id);
  create index on reports (org_id, customer_id, submitted_at, id);
  create index on reports (org_id, user_id, submitted_at, id);

  create table task_entries (
    org_id uuid not null,
    report_id uuid not null,
    sort_order integer not null,
    id uuid not null,
    task_definition_id uuid not null,
    group_name text not null,
    title text not null,
    done boolean not null,
    comment text not null check (length(comment) <= 500),
    -- Not a foreign key: a plan that is deleted during an upload must not refuse the report.
    from_planned_task_id uuid,
    primary key (org_id, report_id, sort_order),
    foreign key (org_id, report_id) references reports on delete cascade,
    -- Deferred, since deleting an organization reaches its tasks before these rows.
    constraint entry_task foreign key (org_id, task_definition_id) references tasks
      deferrable initially deferred
  );
  create index on task_entries (task_definition_id);

  create table consumable_uses (
    org_id uuid not null,
    report_id uuid not null,
    sort_order integer not null,
    id uuid not null,
    name text not null check (length(name) between 1 and 80),
    quantity numeric(6, 2) not null check (quantity > 0 and quantity <= 9999),
    unit text not null check (unit in ('pcs', 'm', 'l', 'kg', 'h')),
    primary key (org_id, report_id, sort_order),
    foreign key (org_id, report_id) references reports on delete cascade
  );

  create table signatures (
    org_id uuid not null,
    report_id uuid not null,
    signer_type text not null check (signer_type in ('customer', 'manager', 'employee')),
    signer_name text not null check (length(signer_name) between 2 and 60),
    png bytea not null check (length(png) <= 150 * 1024),
    signed_at timestamptz not null,
    primary key (org_id, report_id),
    foreign key (org_id, report_id) references reports on delete cascade
  );
  -- A PNG is compressed already.
  alter table signatures alter png set storage external;

  create table planned_tasks (
    org_id uuid not null references organizations on delete cascade,
    id uuid not null,
    facility_id uuid not null,
    task_definition_id uuid not null,
    note text check (length(note) <= 500),
    status text not null default 'open' check (status in ('open', 'done', 'cancelled')),
    created_in_report_id uuid not null,
    sort_order integer not null,
    closed_in_report_id uuid,
    change_no bigint not null,
    primary key (org_id, id),
    foreign key (org_id, facility_id) references facilities,
    constraint plan_task foreign key (org_id, task_definition_id) references tasks,
    foreign key (org_id, created_in_report_id) references reports,
    foreign key (org_id, closed_in_report_id) references reports,
    constraint done_in_a_report check ((status = 'done') = (closed_in_report_id is not null))
  );
  create index on planned_tasks (org_id, change_no);
  create index on planned_tasks (org_id) where status = 'open';
  create index on planned_tasks (facility_id);
  create index on planned_tasks (task_definition_id);
  create index on planned_tasks (created_in_report_id);
  create index on planned_tasks (closed_in_report_id) where closed_in_report_id is not null;

  -- The plans of deleted reports, for sync to report.
  create table removed_plans (
    org_id uuid not null references organizations on delete cascade,
    change_no bigint not null,
    id uuid not null,
    primary key (org_id, change_no, id)
  );
`;
