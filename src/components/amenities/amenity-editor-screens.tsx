import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { AmenityForm } from '@/components/amenities/amenity-form';
import {
  type AmenityFormValues,
  buildAmenityDetails,
  buildAmenityValues,
  buildNewAmenityValues,
} from '@/components/amenities/amenity-form-values';
import { AMENITY_NOT_FOUND } from '@/components/amenities/amenity-layout';
import { QueryScreen } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { StateView } from '@/components/ui/state-view';
import { useRouteId } from '@/hooks/use-route-id';
import { useStaffCommunities } from '@/queries/use-communities';
import { useCreateAmenity, useStaffAmenity, useUpdateAmenity } from '@/queries/use-staff-amenities';
import { showSuccess } from '@/utils/feedback';
import { goBack } from '@/utils/navigation';

export function NewAmenityScreen() {
  const title = 'New amenity';
  const query = useStaffCommunities();
  const creation = useCreateAmenity();

  async function addAmenity(values: AmenityFormValues) {
    await creation.mutateAsync({ ...buildAmenityDetails(values), communityId: values.communityId });
    showSuccess('Added. Residents can book it now.');
    goBack();
  }

  return (
    <QueryScreen title={title} query={query} subject="your communities">
      {(communities) =>
        communities.length > 0 ? (
          <AmenityForm
            title={title}
            submitLabel="Add amenity"
            defaultValues={buildNewAmenityValues(communities)}
            communities={communities}
            onSubmit={addAmenity}
          />
        ) : (
          <Screen title={title}>
            <StateView
              icon={MapPinOff}
              title="You have no community yet"
              message="Ask an administrator to assign you to one."
              action={{ label: 'Go back', variant: 'secondary', onPress: goBack }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

export function EditAmenityScreen() {
  const title = 'Edit amenity';
  const id = useRouteId();
  const query = useStaffAmenity(id);
  const update = useUpdateAmenity(id);

  async function saveAmenity(values: AmenityFormValues) {
    await update.mutateAsync(buildAmenityDetails(values));
    showSuccess('Changes saved.');
    goBack();
  }

  return (
    <QueryScreen title={title} query={query} subject="this amenity" notFound={AMENITY_NOT_FOUND}>
      {(amenity) => (
        <AmenityForm
          title={title}
          submitLabel="Save changes"
          footnote="Existing bookings keep their times"
          defaultValues={buildAmenityValues(amenity)}
          onSubmit={saveAmenity}
        />
      )}
    </QueryScreen>
  );
}
