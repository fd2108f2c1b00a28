import type { Facility } from '@doorpost/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type FC } from 'react';
import { useDeleteFacilityMutation } from '../../../api/facilities';
import { toFailure } from '../../../api/serverApi';
import { ConfirmSheet, IconButton, showToast } from '../../../components/ui';
import { useRuntime } from '../../../hooks/useRuntime';

interface Props {
  facility: Facility;
  onDeleted?(): void;
}

export const DeleteFacilityButton: FC<Props> = ({ facility, onDeleted }) => {
  const { pull } = useRuntime();
  const [deleteFacility] = useDeleteFacilityMutation();
  const [asking, setAsking] = useState(false);

  const confirm = async (): Promise<string | void> => {
    const { error } = await deleteFacility(facility.id);
    const failure = error && toFailure(error);
    // Not found means that a colleague, or an earlier try, has deleted it already.
    if (failure && failure.code !== 'not_found') {
      return failure.message;
    }
    await pull();
    showToast('Facility deleted', facility.name);
    onDeleted?.();
  };

  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        label="Delete facility"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title="Delete this facility?"
        text={`${facility.name} and its planned tasks go from every phone. Its reports stay, and its tag is freed for another facility.`}
        confirmTitle="Delete"
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
};
