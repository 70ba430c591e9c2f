import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import type { Option } from '@/components/ui/option';
import { SearchInput } from '@/components/ui/search-input';
import { Sheet, type SheetControls } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';

const MIN_SEARCHABLE_COUNT = 12;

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
      onDismissed={() => setSearch('')}
    >
      {matchingOptions.length === 0 ? (
        <Text color="textSecondary">Nothing matches. Check the spelling.</Text>
      ) : (
        <CardList>
          {matchingOptions.map((option) => (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={option.label}
              aria-checked={option.value === value}
              style={styles.option}
              onPress={() => chooseOption(option)}
            >
              <Text weight={option.value === value ? 'semibold' : 'regular'}>{option.label}</Text>
              {option.value === value && <Icon icon={Check} color="success" />}
            </Touchable>
          ))}
        </CardList>
      )}
    </Sheet>
  );
}

/** Ignores case, accents and surrounding spaces. */
function foldText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').trim().toLowerCase();
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
