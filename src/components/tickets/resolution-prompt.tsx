import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import type { Ticket } from '@/api/generated';
import { buildMessageSchema, MAX_MESSAGE_LENGTH } from '@/components/conversation/message-schema';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { WriteButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { SheetControls } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { StarRatingInput } from '@/components/ui/star-rating';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useRateTicket, useReopenTicket } from '@/queries/use-tickets';
import { showError, showSuccess } from '@/utils/feedback';

const reopenSchema = object({ body: buildMessageSchema("Tell us what's still wrong.") });

/** Asks the resident of a resolved ticket to rate it or to send it back. */
export function ResolutionPrompt({ ticket }: { ticket: Ticket }) {
  const [rating, setRating] = useState(0);
  const rateMutation = useRateTicket(ticket.id);
  const reopenSheet = useDisclosure();

  function sendRating() {
    rateMutation.mutate(rating, {
      onSuccess: () => showSuccess('Thank you for your rating'),
      onError: showError,
    });
  }

  return (
    <>
      {ticket.status === 'resolved' && (
        <Card gradient="highlight">
          <Column>
            <Text variant="heading" role="heading" isCentered>
              How did we do?
            </Text>
            <Text variant="small" color="textSecondary" isCentered>
              Your rating closes this request.
            </Text>
          </Column>
          <StarRatingInput label="Your rating" value={rating} onChange={setRating} />
          <Row>
            <WriteButton
              label="Not fixed"
              variant="secondary"
              isFlexible
              onPress={reopenSheet.open}
            />
            <WriteButton
              label="Send rating"
              variant="dark"
              isFlexible
              isDisabled={rating === 0}
              isLoading={rateMutation.isPending}
              onPress={sendRating}
            />
          </Row>
        </Card>
      )}
      <ReopenSheet {...reopenSheet.sheetProps} ticketId={ticket.id} />
    </>
  );
}

function ReopenSheet({ ticketId, ...sheetProps }: SheetControls & { ticketId: string }) {
  const reopening = useReopenTicket(ticketId);
  const form = useForm({ resolver: yupResolver(reopenSchema), defaultValues: { body: '' } });
  const submission = useFormSubmit(
    form,
    async ({ body }) => {
      await reopening.mutateAsync(body);
      sheetProps.onClose();
      form.reset();
      showSuccess('Sent back to the team');
    },
    { onConflict: sheetProps.onClose },
  );

  return (
    <FormSheet
      {...sheetProps}
      title="Not fixed yet?"
      subtitle="Sorry about that. We'll reopen the request and take another look."
      submission={submission}
      submitLabel="Reopen request"
    >
      <TextField
        control={form.control}
        name="body"
        label="What's still wrong?"
        multiline
        characterLimit={MAX_MESSAGE_LENGTH}
      />
    </FormSheet>
  );
}
