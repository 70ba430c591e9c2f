import { type Control, type UseFormReturn, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Sheet, type SheetControls } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import {
  BedroomsField,
  CommunityField,
  MoveInDateField,
  RentFields,
} from '@/components/units/unit-filter-fields';
import { buildSearchParams, NO_FILTERS, type UnitFilters } from '@/components/units/unit-filters';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useUnitCounts } from '@/queries/use-units';
import { formatCount } from '@/utils/numbers';

/** What the sheet shows: every filter, or only the one whose chip opened it. */
const FILTER_VIEWS = {
  all: {
    title: 'Filters',
    fields: [BedroomsField, RentFields, CommunityField, MoveInDateField],
    clearedValues: NO_FILTERS,
  },
  rent: {
    title: 'Annual rent',
    fields: [RentFields],
    clearedValues: { minRent: '', maxRent: '' },
  },
  moveInDate: {
    title: 'Move-in date',
    fields: [MoveInDateField],
    clearedValues: { moveInDate: '' },
  },
};

export type FilterView = keyof typeof FILTER_VIEWS;

interface UnitFilterSheetProps extends SheetControls {
  view: FilterView;
  form: UseFormReturn<UnitFilters>;
  onApply: (filters: UnitFilters) => void;
}

export function UnitFilterSheet({ view, form, onApply, ...sheetProps }: UnitFilterSheetProps) {
  const { title, fields, clearedValues } = FILTER_VIEWS[view];

  function applyFilters(filters: UnitFilters) {
    onApply(filters);
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      title={title}
      footer={
        <Row>
          <Button
            label="Clear"
            variant="secondary"
            onPress={() => form.reset({ ...form.getValues(), ...clearedValues })}
          />
          <ApplyButton control={form.control} onPress={form.handleSubmit(applyFilters)} />
        </Row>
      }
    >
      {fields.map((FilterField, index) => (
        <FilterField key={index} control={form.control} />
      ))}
    </Sheet>
  );
}

/** Says how many units the unapplied filters match. */
function ApplyButton({ control, onPress }: { control: Control<UnitFilters>; onPress: () => void }) {
  const filters = useDebouncedValue(useWatch({ control }));
  const counts = useUnitCounts(buildSearchParams({ ...NO_FILTERS, ...filters })).data;
  const unitCount = counts?.reduce((total, row) => total + row.unitCount, 0);
  const label = unitCount === undefined ? 'Show homes' : `Show ${formatCount(unitCount, 'home')}`;
  return <Button label={label} isFlexible onPress={onPress} />;
}
