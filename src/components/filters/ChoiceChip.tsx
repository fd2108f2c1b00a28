import { useState, type ReactElement, type ReactNode } from 'react';
import { ChoiceSheet, type Choice } from '../ChoiceSheet';
import { FilterChip } from './FilterChip';

/** For choices that come from the server. */
export interface ChoiceLoading {
  onOpen?(): void;
  /** Stands in for the choices until there are any. */
  placeholder?: ReactNode;
}

interface Props<Option> extends ChoiceLoading {
  label: string;
  choices: readonly Option[];
  chosen: Option | undefined;
  onChange(choice: Option | undefined): void;
}

/** A filter chip that opens a sheet of choices. */
export function ChoiceChip<Option extends Choice>({
  label,
  choices,
  chosen,
  onChange,
  onOpen,
  placeholder,
}: Props<Option>): ReactElement {
  const [choosing, setChoosing] = useState(false);

  const open = (): void => {
    onOpen?.();
    setChoosing(true);
  };

  return (
    <>
      <FilterChip
        label={label}
        value={chosen?.title}
        onPress={open}
        onClear={() => onChange(undefined)}
      />
      <ChoiceSheet<Option>
        visible={choosing}
        title={`Filter by ${label.toLowerCase()}`}
        choices={choices}
        chosenId={chosen?.id}
        placeholder={placeholder}
        onChoose={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
