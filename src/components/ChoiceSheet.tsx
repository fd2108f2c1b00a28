import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { foldText, searchFor } from '../text/search';
import { theme } from '../theme';
import {
  Divider,
  Row,
  SearchBox,
  Sheet,
  Text,
  Touchable,
  type SheetProps,
} from './ui';

export interface Choice {
  id: string;
  title: string;
  detail?: string;
}

interface ListProps<Option> {
  choices: readonly Option[];
  chosenId?: string;
  onChoose(choice: Option): void;
}

const SEARCH_FROM = 9;

function ChoiceList<Option extends Choice>({
  choices,
  chosenId,
  onChoose,
}: ListProps<Option>): ReactElement {
  const [query, setQuery] = useState('');
  const searchable = choices.length >= SEARCH_FROM;
  const indexed = useMemo(
    () =>
      choices.map(choice => ({
        choice,
        text: foldText(`${choice.title} ${choice.detail ?? ''}`),
      })),
    [choices],
  );
  const matches = searchFor(query);

  return (
    <>
      {searchable && (
        <SearchBox label="Search" query={query} onChange={setQuery} />
      )}
      <FlatList
        data={indexed
          .filter(({ text }) => matches(text))
          .map(({ choice }) => choice)}
        keyExtractor={choice => choice.id}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        style={searchable ? styles.steadyList : styles.list}
        ListEmptyComponent={
          <Text color="textSecondary" centered style={styles.nothing}>
            {query
              ? 'Nothing matches your search.'
              : 'There is nothing to choose from.'}
          </Text>
        }
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            aria-checked={item.id === chosenId}
            onPress={() => onChoose(item)}
            style={styles.choice}
          >
            <Row
              title={item.title}
              detail={item.detail}
              trailing={
                item.id === chosenId && (
                  <Check color={theme.colors.primary} size={22} />
                )
              }
            />
          </Touchable>
        )}
      />
    </>
  );
}

interface Props<Option> extends SheetProps, ListProps<Option> {
  /** Stands in for the list while the choices are loading or could not be loaded. */
  placeholder?: ReactNode;
}

/** Picks one of a list, with a search once the list is long. Choosing closes it. */
export function ChoiceSheet<Option extends Choice>({
  visible,
  title,
  onClose,
  onChoose,
  placeholder,
  ...list
}: Props<Option>): ReactElement {
  const choose = (choice: Option): void => {
    onChoose(choice);
    onClose();
  };
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      {placeholder ?? <ChoiceList {...list} onChoose={choose} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  // A fixed height keeps the search box from moving while the results shrink.
  steadyList: { flexGrow: 0, height: 440 },
  choice: {
    justifyContent: 'center',
    minHeight: theme.size.mainTarget,
    paddingVertical: theme.spacing.sm,
  },
  nothing: { padding: theme.spacing.xl },
});
