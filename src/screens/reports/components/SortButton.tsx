import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type FC } from 'react';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { IconButton } from '../../../components/ui';
import { SORTINGS, type Sorting } from '../sortings';

interface Props {
  sorting: Sorting;
  onChange(sorting: Sorting): void;
}

export const SortButton: FC<Props> = ({ sorting, onChange }) => {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <IconButton
        icon={ArrowDownUp}
        label="Sort"
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        visible={choosing}
        title="Sort reports"
        choices={SORTINGS}
        chosenId={sorting.id}
        onChoose={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
};
