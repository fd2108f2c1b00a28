import { MAX_CONSUMABLE_NAME_LENGTH, UNITS } from '@doorpost/domain';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import {
  Card,
  Field,
  FieldError,
  IconButton,
  Input,
  InputField,
  SelectField,
} from '../../../components/ui';
import { useDraftValue } from '../../../hooks/useDraftValue';
import { useAppDispatch } from '../../../hooks/useStore';
import { consumableError } from '../../../redux/drafts/draftWork';
import {
  consumableEdited,
  consumableRemoved,
} from '../../../redux/drafts/slice';
import { theme } from '../../../theme';
import type { DraftConsumable } from '../../../types/draft';
import { NameSuggestions } from './NameSuggestions';

interface Props {
  draftId: string;
  id: string;
  /** "Sign & submit" was refused, so fields that were never visited show their errors too. */
  showErrors: boolean;
}

const UNIT_OPTIONS = UNITS.map(unit => ({ value: unit, label: unit }));

export const ConsumableCard = memo<Props>(({ draftId, id, showErrors }) => {
  const dispatch = useAppDispatch();
  const row = useDraftValue(draftId, draft =>
    draft.consumables.find(other => other.id === id),
  );
  const quantityInput = useRef<TextInput>(null);
  const [quantityVisited, setQuantityVisited] = useState(false);

  if (!row) {
    return null;
  }

  const edit = (change: Partial<DraftConsumable>): void => {
    dispatch(consumableEdited({ draftId, row: { ...row, ...change } }));
  };
  const focusQuantity = (): void => quantityInput.current?.focus();
  const quantityError =
    showErrors || quantityVisited
      ? consumableError(row, 'quantity')
      : undefined;

  return (
    <Card style={styles.card}>
      <InputField
        label="Consumable"
        placeholder="Bulb, grit, cable…"
        error={showErrors ? consumableError(row, 'name') : undefined}
        value={row.name}
        maxLength={MAX_CONSUMABLE_NAME_LENGTH}
        onChangeText={name => edit({ name })}
        autoFocus={row.name === ''}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={focusQuantity}
      />
      <NameSuggestions
        typed={row.name}
        onChoose={suggestion => {
          edit(suggestion);
          focusQuantity();
        }}
      />
      <View style={styles.amount}>
        <Field label="Quantity" style={theme.layout.fill}>
          <Input
            ref={quantityInput}
            aria-label="Quantity"
            invalid={Boolean(quantityError)}
            value={row.quantity}
            maxLength={12}
            onChangeText={quantity => edit({ quantity })}
            onBlur={() => setQuantityVisited(true)}
            inputMode="decimal"
            enterKeyHint="done"
          />
        </Field>
        <SelectField
          label="Unit"
          value={row.unit}
          options={UNIT_OPTIONS}
          onChange={unit => edit({ unit })}
          style={theme.layout.fill}
        />
        <IconButton
          bare
          icon={Trash}
          color="textSecondary"
          label={`Remove ${row.name || 'this consumable'}`}
          onPress={() => dispatch(consumableRemoved({ draftId, id }))}
        />
      </View>
      {quantityError && <FieldError text={quantityError} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: theme.spacing.md },
  amount: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: theme.spacing.sm,
    marginRight: -theme.spacing.sm,
  },
});
