import { ENQUIRY_STATUSES, type EnquiryThread } from '@/components/enquiries/enquiry';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { joinParts } from '@/utils/text';

export function EnquiryHeading({ enquiry }: { enquiry: EnquiryThread }) {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {enquiry.subject}
        </Text>
        <Row justify="space-between">
          <Text variant="small" color="textSecondary">
            {joinParts(enquiry.unitCode, enquiry.communityName)}
          </Text>
          <Pill {...ENQUIRY_STATUSES[enquiry.status]} />
        </Row>
      </Column>
    </Card>
  );
}
