import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  label: string;
  placeholder?: string;
  query: string;
  onChange(query: string): void;
}

export const SearchBox: FC<Props> = ({
  label,
  placeholder = label,
  query,
  onChange,
}) => (
  <View style={styles.box}>
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.input}
    />
    <View style={styles.icon}>
      <Search color={theme.colors.textSecondary} size={20} />
    </View>
    {query !== '' && (
      <View style={styles.clear}>
        <IconButton
          bare
          icon={X}
          label="Clear search"
          color="textSecondary"
          onPress={() => onChange('')}
        />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingHorizontal: 44 },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
