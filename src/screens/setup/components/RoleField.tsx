import type { Role } from '@doorpost/domain';
import type { FC } from 'react';
import { Field, Segments } from '../../../components/ui';
import { ROLE_NAMES } from '../../../text/words';

interface Props {
  value: Role;
  onChange(role: Role): void;
}

const RIGHTS: Record<Role, string> = {
  caretaker: 'Writes reports and registers facilities.',
  admin:
    'Also sees and exports all reports, and manages facilities, customers, tasks and users.',
};

const OPTIONS = [
  { value: 'caretaker', label: ROLE_NAMES.caretaker },
  { value: 'admin', label: ROLE_NAMES.admin },
] as const;

export const RoleField: FC<Props> = ({ value, onChange }) => (
  <Field label="Role" hint={RIGHTS[value]}>
    <Segments
      kind="radio"
      label="Role"
      value={value}
      options={OPTIONS}
      onChange={onChange}
    />
  </Field>
);
