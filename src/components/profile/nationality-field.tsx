import type { Control } from 'react-hook-form';

import { SelectField } from '@/components/form/choice-fields';
import { Field } from '@/components/form/field';
import type { ProfileValues } from '@/components/profile/profile-values';
import { Banner } from '@/components/ui/banner';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { sizes } from '@/constants/theme';
import { useCountries } from '@/queries/use-countries';

const LABEL = 'Nationality';

export function NationalityField({ control }: { control: Control<ProfileValues> }) {
  const { data: countries, isFetching, refetch } = useCountries();

  if (!countries) {
    return (
      <Field label={LABEL}>
        {isFetching ? (
          <SkeletonBlock height={sizes.control} />
        ) : (
          <Banner
            tone="warning"
            message="We couldn't load the list of countries."
            action={{ label: 'Retry', onPress: refetch }}
          />
        )}
      </Field>
    );
  }
  const options = [
    { value: '', label: 'Not specified' },
    ...countries.map(({ code, name }) => ({ value: code, label: name })),
  ];
  return <SelectField control={control} name="nationality" label={LABEL} options={options} />;
}
