import ListChecks from 'lucide-react-native/icons/list-checks';
import type { FC } from 'react';
import { Message } from '../../../components/ui';

export const NoTasks: FC = () => (
  <Message
    icon={ListChecks}
    title="No tasks to tick yet"
    text="An administrator adds them under Setup. This draft is kept meanwhile, and consumables can be logged already."
  />
);
