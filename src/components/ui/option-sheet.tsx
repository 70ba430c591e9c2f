import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CardListItem } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import type { Option } from '@/components/ui/option';
import { SearchInput } from '@/components/ui/search-input';
import { Sheet, type SheetControls } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SCREEN_PADDING, sizes, spacing } from '@/constants/theme';

const MIN_SEARCHABLE_COUNT = 12;
/** Fills the tallest phone, so that the sheet opens at its final height. */
const INITIAL_ROW_COUNT = 20;

interface OptionSheetProps<Value> extends SheetControls {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice. A long list gets a search box. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const [search, setSearch] = useState('');
  const matchingOptions = options.filter(({ label }) => foldText(label).includes(foldText(search)));

  function chooseOption(option: Option<Value>) {
    onChange(option.value);
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      toolbar={
        options.length >= MIN_SEARCHABLE_COUNT && (
          <SearchInput label="Search" value={search} onChange={setSearch} />
        )
      }
      list={
        <FlatList
          data={matchingOptions}
          tabIndex={0}
          keyExtractor={(option) => String(option.value)}
          initialNumToRender={INITIAL_ROW_COUNT}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <Text color="textSecondary">Nothing matches. Check the spelling.</Text>
          }
          renderItem={({ item, index }) => (
            <CardListItem isFirst={index === 0} isLast={index === matchingOptions.length - 1}>
              <OptionRow
                label={item.label}
                isSelected={item.value === value}
                onPress={() => chooseOption(item)}
              />
            </CardListItem>
          )}
        />
      }
      onDismissed={() => setSearch('')}
    />
  );
}

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ label, isSelected, onPress }: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      style={styles.option}
      onPress={onPress}
    >
      <Text weight={isSelected ? 'semibold' : 'regular'}>{label}</Text>
      {isSelected && <Icon icon={Check} color="success" />}
    </Touchable>
  );
}

/** Ignores case, accents and surrounding spaces. */
function foldText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').trim().toLowerCase();
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.sm },
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
