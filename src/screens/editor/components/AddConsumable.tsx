import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import type { FC } from 'react';
import { v4 as uuid } from 'uuid';
import { Button, Message } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useStore';
import { consumableEdited } from '../../../redux/drafts/slice';

interface Props {
  draftId: string;
  first: boolean;
}

export const AddConsumable: FC<Props> = ({ draftId, first }) => {
  const dispatch = useAppDispatch();
  const add = (): void => {
    dispatch(
      consumableEdited({
        draftId,
        row: { id: uuid(), name: '', quantity: '', unit: 'pcs' },
      }),
    );
  };
  const button = (
    <Button
      small
      look="tinted"
      icon={Plus}
      title="Add consumable"
      onPress={add}
    />
  );

  return first ? (
    <Message
      icon={Package}
      title="Nothing used yet"
      text="Log bulbs, grit, cable or extra hours, so that the office can bill them."
    >
      {button}
    </Message>
  ) : (
    button
  );
};
