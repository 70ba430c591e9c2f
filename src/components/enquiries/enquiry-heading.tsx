import { ENQUIRY_STATUSES, type EnquiryThread } from '@/components/enquiries/enquiry';
import { Card, Divider } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Pill } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { useIsOnline } from '@/hooks/use-device-status';
import { useDisclosure } from '@/hooks/use-disclosure';
import { showSuccess } from '@/utils/feedback';
import { joinParts } from '@/utils/text';

interface EnquiryHeadingProps {
  enquiry: EnquiryThread;
  onCloseEnquiry: () => Promise<unknown>;
}

export function EnquiryHeading({ enquiry, onCloseEnquiry }: EnquiryHeadingProps) {
  const closeSheet = useDisclosure();
  const isOnline = useIsOnline();

  async function closeEnquiry() {
    await onCloseEnquiry();
    showSuccess('Enquiry closed');
  }

  return (
    <Card>
      <Column>
        <Text variant="heading" role="heading">
          {enquiry.subject}
        </Text>
        <Text variant="small" color="textSecondary">
          {joinParts(enquiry.unitCode, enquiry.communityName)}
        </Text>
      </Column>
      <Divider />
      <Row justify="space-between">
        <Pill {...ENQUIRY_STATUSES[enquiry.status]} />
        {enquiry.status !== 'closed' && (
          <TextLink label="Close enquiry" isDisabled={!isOnline} onPress={closeSheet.open} />
        )}
      </Row>
      <ConfirmSheet
        {...closeSheet.sheetProps}
        title="Close this enquiry?"
        message="The conversation stays readable, but nobody can add to it."
        confirmLabel="Close enquiry"
        cancelLabel="Keep it open"
        onConfirm={closeEnquiry}
      />
    </Card>
  );
}
