import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { TextInput } from '@/components/ui/text-input';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes, spacing } from '@/constants/theme';

const MAX_SEARCH_LENGTH = 100;

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ label, value, onChange, autoFocus }: SearchInputProps) {
  return (
    <View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
        onChangeText={onChange}
      />
      <View style={[styles.accessory, styles.searchIcon]}>
        <Icon icon={Search} color="textSecondary" />
      </View>
      {value !== '' && (
        <Touchable
          label="Clear search"
          style={[styles.accessory, styles.clearButton]}
          onPress={() => onChange('')}
        >
          <Icon icon={X} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: sizes.touchTarget, borderRadius: radius.pill },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  searchIcon: { start: spacing.xs, pointerEvents: 'none' },
  clearButton: { end: 0 },
});
