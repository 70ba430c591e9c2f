import { AmenityForm } from '@/components/amenities/amenity-form';
import {
  type AmenityFormValues,
  buildAmenityDetails,
  buildAmenityValues,
  buildNewAmenityValues,
} from '@/components/amenities/amenity-form-values';
import { AMENITY_NOT_FOUND } from '@/components/amenities/amenity-layout';
import { QueryScreen } from '@/components/layout/query-state';
import { StaffCommunitiesScreen } from '@/components/layout/staff-communities-screen';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useRouteId } from '@/hooks/use-route-id';
import { useCreateAmenity, useStaffAmenity, useUpdateAmenity } from '@/queries/use-staff-amenities';
import { showSuccess } from '@/utils/feedback';

export function NewAmenityScreen() {
  const title = 'New amenity';
  const creation = useCreateAmenity();
  const closeScreen = useCloseScreen();

  async function addAmenity(values: AmenityFormValues) {
    await creation.mutateAsync({ ...buildAmenityDetails(values), communityId: values.communityId });
    showSuccess('Amenity added');
    closeScreen();
  }

  return (
    <StaffCommunitiesScreen title={title}>
      {(communities) => (
        <AmenityForm
          title={title}
          submitLabel="Add amenity"
          defaultValues={buildNewAmenityValues(communities)}
          communities={communities}
          onSubmit={addAmenity}
        />
      )}
    </StaffCommunitiesScreen>
  );
}

export function EditAmenityScreen() {
  const title = 'Edit amenity';
  const id = useRouteId();
  const query = useStaffAmenity(id);
  const update = useUpdateAmenity(id);
  const closeScreen = useCloseScreen();

  async function saveAmenity(values: AmenityFormValues) {
    await update.mutateAsync(buildAmenityDetails(values));
    showSuccess('Changes saved');
    closeScreen();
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
