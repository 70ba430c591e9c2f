import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';

import type { OwnCharge } from '@/api/generated';
import { buildReceiptHtml } from '@/components/payments/receipt-html';
import { Button } from '@/components/ui/button';
import { useAdapters } from '@/providers/adapters-context';
import { useCurrentUser } from '@/providers/user-context';
import { showRefusal } from '@/utils/feedback';

/** The PDF is made on the phone, so this also works offline. */
export function ShareReceiptButton({ charge }: { charge: OwnCharge }) {
  const { fileSharing } = useAdapters();
  const { fullName } = useCurrentUser();
  const sharing = useMutation({
    mutationFn: () =>
      fileSharing.sharePdf({
        name: `Receipt ${charge.receiptNumber}`,
        html: buildReceiptHtml(charge, fullName),
      }),
    onError: () => showRefusal("We couldn't share the receipt. Please try again."),
    meta: { skipsRefetch: true },
  });
  return (
    <Button
      label="Share receipt"
      variant="secondary"
      icon={Share}
      isLoading={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
}
