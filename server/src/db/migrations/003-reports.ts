export const reports = `
  create table change_counters (
    org_id uuid primary key references organizations on delete cascade,
    change_no bigint not null
  );
`;
