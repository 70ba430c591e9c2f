import { yupResolver } from '@hookform/resolvers/yup';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Chip, HorizontalStrip } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useCommunityOptions } from '@/components/units/unit-filter-fields';
import { type FilterView, UnitFilterSheet } from '@/components/units/unit-filter-sheet';
import {
  formatRentRange,
  type UnitFilters,
  unitFiltersSchema,
} from '@/components/units/unit-filters';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatShortDate } from '@/utils/dates';

const BEDROOM_OPTIONS = [
  { value: null, label: 'Any' },
  { value: 0, label: 'Studio' },
  { value: 1, label: '1 bedroom' },
  { value: 2, label: '2 bedrooms' },
  { value: 3, label: '3 bedrooms' },
  { value: 4, label: '4+ bedrooms' },
];

interface UnitFilterBarProps {
  filters: UnitFilters;
  onChange: (filters: UnitFilters) => void;
}

export function UnitFilterBar({ filters, onChange }: UnitFilterBarProps) {
  const form = useForm({ resolver: yupResolver(unitFiltersSchema), defaultValues: filters });
  const [view, setView] = useState<FilterView>('all');
  const filterSheet = useDisclosure();
  const bedroomsSheet = useDisclosure();
  const communitySheet = useDisclosure();
  const communityOptions = useCommunityOptions();

  function openFilterSheet(nextView: FilterView) {
    form.reset(filters);
    setView(nextView);
    filterSheet.open();
  }

  const chips = [
    {
      name: 'Bedrooms',
      valueLabel:
        filters.bedrooms !== null &&
        BEDROOM_OPTIONS.find(({ value }) => value === filters.bedrooms)?.label,
      onPress: bedroomsSheet.open,
    },
    { name: 'Rent', valueLabel: formatRentRange(filters), onPress: () => openFilterSheet('rent') },
    {
      name: 'Community',
      valueLabel:
        filters.communityId &&
        communityOptions.find(({ value }) => value === filters.communityId)?.label,
      onPress: communitySheet.open,
    },
    {
      name: 'Move-in date',
      valueLabel: filters.moveInDate && `By ${formatShortDate(filters.moveInDate)}`,
      onPress: () => openFilterSheet('moveInDate'),
    },
  ];
  const activeCount = chips.filter((chip) => chip.valueLabel).length;

  return (
    <>
      <HorizontalStrip>
        <Chip
          role="button"
          icon={SlidersHorizontal}
          label={activeCount > 0 ? String(activeCount) : ''}
          accessibilityLabel={`All filters, ${activeCount} set`}
          isSelected={activeCount > 0}
          onPress={() => openFilterSheet('all')}
        />
        {chips.map(({ name, valueLabel, onPress }) => (
          <Chip
            key={name}
            role="button"
            label={valueLabel || name}
            accessibilityLabel={`${name}, ${valueLabel || 'any'}`}
            isSelected={Boolean(valueLabel)}
            onPress={onPress}
          />
        ))}
      </HorizontalStrip>
      <UnitFilterSheet {...filterSheet.sheetProps} view={view} form={form} onApply={onChange} />
      <OptionSheet
        {...bedroomsSheet.sheetProps}
        title="Bedrooms"
        options={BEDROOM_OPTIONS}
        value={filters.bedrooms}
        onChange={(bedrooms) => onChange({ ...filters, bedrooms })}
      />
      <OptionSheet
        {...communitySheet.sheetProps}
        title="Community"
        options={communityOptions}
        value={filters.communityId}
        onChange={(communityId) => onChange({ ...filters, communityId })}
      />
    </>
  );
}
