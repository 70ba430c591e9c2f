import type { Control } from 'react-hook-form';

import { SelectField } from '@/components/form/choice-fields';
import { InlineQueryState } from '@/components/layout/inline-query-state';
import type { ProfileValues } from '@/components/profile/profile-values';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { sizes } from '@/constants/theme';
import { useCountries } from '@/queries/use-countries';

export function NationalityField({ control }: { control: Control<ProfileValues> }) {
  const query = useCountries();
  return (
    <InlineQueryState
      query={query}
      subject="the list of nationalities"
      skeleton={
        <Column gap="md">
          <SkeletonBlock width="25%" />
          <SkeletonBlock height={sizes.control} />
        </Column>
      }
    >
      {(countries) => (
        <SelectField
          control={control}
          name="nationality"
          label="Nationality"
          options={[
            { value: '', label: 'Not specified' },
            ...countries.map(({ code, name }) => ({ value: code, label: name })),
          ]}
        />
      )}
    </InlineQueryState>
  );
}
