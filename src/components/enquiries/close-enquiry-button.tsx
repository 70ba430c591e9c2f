import type { EnquiryThread } from '@/components/enquiries/enquiry';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { TextLink } from '@/components/ui/text-link';
import { useIsOnline } from '@/hooks/use-device-status';
import { useDisclosure } from '@/hooks/use-disclosure';
import { showSuccess } from '@/utils/feedback';

interface CloseEnquiryButtonProps {
  enquiry: EnquiryThread;
  onConfirm: () => Promise<unknown>;
}

export function CloseEnquiryButton({ enquiry, onConfirm }: CloseEnquiryButtonProps) {
  const sheet = useDisclosure();
  const isOnline = useIsOnline();

  async function closeEnquiry() {
    await onConfirm();
    showSuccess('Enquiry closed');
  }

  return (
    <>
      {enquiry.status !== 'closed' && (
        <TextLink
          label="Close"
          accessibilityLabel="Close enquiry"
          isDisabled={!isOnline}
          onPress={sheet.open}
        />
      )}
      <ConfirmSheet
        {...sheet.sheetProps}
        title="Close this enquiry?"
        message="The conversation stays readable, but nobody can add to it."
        confirmLabel="Close enquiry"
        cancelLabel="Keep it open"
        onConfirm={closeEnquiry}
      />
    </>
  );
}
