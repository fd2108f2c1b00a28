export const billing = `
  -- When to ask the store again. Null while there is no purchase to ask about.
  alter table organizations add column entitlement_recheck_at timestamptz;

  create table subscriptions (
    platform text not null check (platform in ('ios', 'android')),
    store_id text not null,
    org_id uuid not null references organizations on delete cascade,
    paid_until timestamptz,
    checked_at timestamptz not null,
    -- Google may go on calling a replaced purchase active, so its row stays to refuse it.
    replaced boolean not null default false,
    primary key (platform, store_id)
  );
  create index on subscriptions (org_id);
`;
