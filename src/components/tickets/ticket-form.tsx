import { yupResolver } from '@hookform/resolvers/yup';
import { router, useNavigation } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { toApiError } from '@/api/api-error';
import { type Lease, VisitWindow } from '@/api/generated';
import { ChipField, SelectField } from '@/components/form/choice-fields';
import { CustomField } from '@/components/form/custom-field';
import { FormScreen } from '@/components/form/form-screen';
import { buildHomeOptions } from '@/components/form/home-options';
import { TextField } from '@/components/form/text-field';
import { CategoryGrid } from '@/components/tickets/category-grid';
import { PhotosField } from '@/components/tickets/photos-field';
import { VISIT_WINDOWS } from '@/components/tickets/ticket';
import {
  buildFormValues,
  MAX_DESCRIPTION_LENGTH,
  ticketSchema,
} from '@/components/tickets/ticket-form-values';
import { usePhotoUploads } from '@/components/tickets/use-photo-uploads';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { RoundButton } from '@/components/ui/round-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useIsOnline } from '@/hooks/use-device-status';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useAdapters } from '@/providers/adapters-context';
import { useCreateTicket } from '@/queries/use-tickets';
import {
  deleteTicketDraft,
  hasDraftContent,
  saveTicketDraft,
  type TicketDraft,
  type TicketFormValues,
} from '@/stores/ticket-draft-store';
import { showSuccess } from '@/utils/feedback';
import { goBack } from '@/utils/navigation';

const SCOPE_OPTIONS = [
  { value: 'unit', label: 'My home' },
  { value: 'community', label: 'Community' },
] as const;

const VISIT_WINDOW_OPTIONS = Object.values(VisitWindow).map((value) => ({
  value,
  label: VISIT_WINDOWS[value].label,
}));

interface TicketFormProps {
  /** Read once. From then on the form writes to the draft. */
  initialDraft: TicketDraft;
  leases: Lease[];
}

export function TicketForm({ initialDraft, leases }: TicketFormProps) {
  const { fileStore } = useAdapters();
  const [draft] = useState(initialDraft);
  const form = useForm<TicketFormValues>({
    resolver: yupResolver(ticketSchema),
    defaultValues: buildFormValues(draft, leases, fileStore),
  });
  const { control } = form;
  const values = useWatch({ control }) as TicketDraft['values'];
  const uploads = usePhotoUploads(form);
  const creation = useCreateTicket(draft.id);
  const submission = useFormSubmit(form, submitTicket);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const discardSheet = useDisclosure();
  const [isDraftSaved, setIsDraftSaved] = useState(true);

  useEffect(() => {
    saveTicketDraft(draft.id, values).then(
      () => setIsDraftSaved(true),
      () => setIsDraftSaved(false),
    );
  }, [draft.id, values]);

  function deleteDraft() {
    return Promise.allSettled([deleteTicketDraft(draft), fileStore.deleteKeptFiles()]);
  }

  async function sendTicket({ photos, ...fields }: TicketFormValues) {
    return creation.mutateAsync({ ...fields, photoKeys: await uploads.uploadRemainingPhotos() });
  }

  async function submitTicket(validValues: TicketFormValues) {
    const ticket = await sendTicket(validValues).catch((error) => {
      // The server deletes an unattached upload after a day, and a draft can be older.
      if (!toApiError(error).fieldErrors.photoKeys) throw error;
      uploads.discardFileKeys();
      return sendTicket(validValues);
    });
    await deleteDraft();
    showSuccess(`Request ${ticket.reference} sent`);
    if (navigation.isFocused()) router.replace(`/requests/${ticket.id}`);
  }

  async function discardDraft() {
    await deleteDraft();
    goBack();
  }

  const hasContent = hasDraftContent(values);
  const draftHint = isDraftSaved ? 'Draft saved' : "The draft couldn't be saved on this phone";

  return (
    <FormScreen
      title="New request"
      action={
        hasContent && (
          <RoundButton
            icon={Trash}
            label="Discard draft"
            isDisabled={submission.isSubmitting}
            onPress={discardSheet.open}
          />
        )
      }
      submission={submission}
      submitLabel="Send request"
      footnote={isOnline ? undefined : "Keep writing, and send it when you're back online"}
      keepsDraft={isDraftSaved}
    >
      <CustomField control={control} name="scope">
        {(field) => <SegmentedControl options={SCOPE_OPTIONS} {...field} />}
      </CustomField>
      {leases.length > 1 && (
        <SelectField
          control={control}
          name="leaseId"
          label="Which home?"
          options={buildHomeOptions(leases)}
        />
      )}
      <CustomField control={control} name="category" label="What is it about?">
        {(field) => <CategoryGrid {...field} />}
      </CustomField>
      <TextField
        control={control}
        name="description"
        label="Describe the problem"
        placeholder="What's wrong, where, and since when?"
        hint={hasContent ? draftHint : undefined}
        multiline
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      <PhotosField form={form} uploads={uploads} isLocked={submission.isSubmitting} />
      <ChipField
        control={control}
        name="visitWindow"
        label="Best time to visit"
        options={VISIT_WINDOW_OPTIONS}
      />
      <ConfirmSheet
        {...discardSheet.sheetProps}
        title="Discard this draft?"
        message="What you've written and its photos will be removed."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        worksOffline
        onConfirm={discardDraft}
      />
    </FormScreen>
  );
}
