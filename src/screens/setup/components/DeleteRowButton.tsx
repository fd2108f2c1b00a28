import Trash from 'lucide-react-native/icons/trash';
import { useState, type FC } from 'react';
import { toFailure } from '../../../api/serverApi';
import { useDeleteSetupRowMutation, type SetupRow } from '../../../api/setup';
import { ConfirmSheet, IconButton } from '../../../components/ui';
import { useFinish } from '../useFinish';

interface Props extends Required<SetupRow> {
  name: string;
  consequence: string;
  /** Resets the form, so that leaving it asks no question. */
  onDeleted(): void;
  /** Goes back, unless given. */
  leave?(): void;
}

export const DeleteRowButton: FC<Props> = ({
  list,
  id,
  name,
  consequence,
  onDeleted,
  leave,
}) => {
  const finish = useFinish();
  const [deleteRow] = useDeleteSetupRowMutation();
  const [asking, setAsking] = useState(false);

  const confirm = async (): Promise<string | void> => {
    const { error } = await deleteRow({ list, id });
    if (error) {
      return toFailure(error).message;
    }
    onDeleted();
    await finish(`“${name}” deleted`, leave);
  };

  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        label={`Delete ${name}`}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={`Delete “${name}”?`}
        text={consequence}
        confirmTitle="Delete"
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
};
