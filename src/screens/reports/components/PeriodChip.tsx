import { useState, type FC } from 'react';
import { FilterChip } from '../../../components/filters/FilterChip';
import { Sheet } from '../../../components/ui';
import { formatPeriod, type Period } from '../periods';
import { PeriodPicker } from './PeriodPicker';

interface Props {
  period: Period | undefined;
  onChange(period: Period | undefined): void;
}

export const PeriodChip: FC<Props> = ({ period, onChange }) => {
  const [choosing, setChoosing] = useState(false);

  const choose = (chosen: Period): void => {
    onChange(chosen);
    setChoosing(false);
  };

  return (
    <>
      <FilterChip
        label="Date"
        value={period && formatPeriod(period)}
        onPress={() => setChoosing(true)}
        onClear={() => onChange(undefined)}
      />
      <Sheet
        visible={choosing}
        title="Filter by date"
        onClose={() => setChoosing(false)}
      >
        <PeriodPicker period={period} onChoose={choose} />
      </Sheet>
    </>
  );
};
