import Trash from 'lucide-react-native/icons/trash';
import { useState, type FC } from 'react';
import { ConfirmSheet, IconButton, showToast } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useStore';
import { deleteDraft } from '../../../redux/drafts/thunks';

interface Props {
  draftId: string;
  facilityName: string;
  onDeleted(): void;
}

export const DeleteDraftButton: FC<Props> = ({
  draftId,
  facilityName,
  onDeleted,
}) => {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);

  const confirm = async (): Promise<string | void> => {
    try {
      await dispatch(deleteDraft(draftId));
    } catch {
      return 'The draft could not be deleted. Try again.';
    }
    showToast('Draft deleted');
    onDeleted();
  };

  return (
    <>
      <IconButton
        icon={Trash}
        label="Delete draft"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title="Delete this draft?"
        text={`Everything you have entered for ${facilityName} goes, and a new report needs a new tag read.`}
        confirmTitle="Delete"
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
};
