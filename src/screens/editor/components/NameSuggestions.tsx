import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectSuggestions } from '../../../redux/suggestions/selectors';
import type { Suggestion } from '../../../redux/suggestions/slice';
import { foldText, searchFor } from '../../../text/search';
import { theme } from '../../../theme';

interface Props {
  typed: string;
  onChoose(suggestion: Suggestion): void;
}

const SHOWN = 4;

export const NameSuggestions: FC<Props> = ({ typed, onChoose }) => {
  const known = useAppSelector(selectSuggestions);
  const matches = searchFor(typed);
  const suggestions = known
    .filter(({ name }) => matches(foldText(name)))
    .slice(0, SHOWN);

  if (suggestions.length === 0 || known.some(({ name }) => name === typed)) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {suggestions.map(suggestion => (
        <Touchable
          key={suggestion.name}
          hitSlop={theme.spacing.xs}
          onPress={() => onChoose(suggestion)}
          style={styles.chip}
        >
          <Text variant="value" color="primary" numberOfLines={1}>
            {suggestion.name} ({suggestion.unit})
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  chip: {
    justifyContent: 'center',
    minHeight: 40,
    maxWidth: '100%',
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.primaryTint,
  },
});
