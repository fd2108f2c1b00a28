import type { FC } from 'react';
import { useCancelPlanMutation } from '../../../api/plannedTasks';
import { toFailure } from '../../../api/serverApi';
import { ConfirmSheet, showToast } from '../../../components/ui';
import { useRuntime } from '../../../hooks/useRuntime';
import type { OpenTask } from '../openTasks';

interface Props {
  visible: boolean;
  task: OpenTask;
  onClose(): void;
}

// A report has closed the plan, or the one that made it has been deleted.
const NO_LONGER_OPEN = ['plan_done', 'not_found'];

export const CancelTaskSheet: FC<Props> = ({ visible, task, onClose }) => {
  const { pull } = useRuntime();
  const [cancelPlan] = useCancelPlanMutation();

  const confirm = async (): Promise<string | void> => {
    const { error } = await cancelPlan(task.id);
    const failure = error && toFailure(error);
    if (failure && !NO_LONGER_OPEN.includes(failure.code)) {
      return failure.message;
    }
    await pull();
    if (failure) {
      showToast('Nothing to cancel', failure.message);
    } else {
      showToast('Task cancelled');
    }
  };

  return (
    <ConfirmSheet
      visible={visible}
      title="Cancel this task?"
      text={`“${task.title}” will no longer be planned for the next visit to ${task.facilityName}.`}
      confirmTitle="Cancel task"
      cancelTitle="Keep it"
      onConfirm={confirm}
      onClose={onClose}
    />
  );
};
