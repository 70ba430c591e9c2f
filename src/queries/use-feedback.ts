import { useMutation } from '@tanstack/react-query';

import { type NewFeedbackRequest, submitFeedback } from '@/api/generated';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';

export function useSubmitFeedback() {
  const { headers, renewKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: (feedback: NewFeedbackRequest) => submitFeedback(feedback, headers),
    onSuccess: renewKey,
    meta: { skipsRefetch: true },
  });
}
