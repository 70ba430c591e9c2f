import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { TicketSummary } from '@/api/generated';
import { Photo } from '@/components/media/photo';
import { PhotoViewer } from '@/components/media/photo-viewer';
import { getTicketLocation, PHOTO_TILE_SIZE, VISIT_WINDOWS } from '@/components/tickets/ticket';
import { TicketHeading } from '@/components/tickets/ticket-heading';
import { Card, Divider } from '@/components/ui/card';
import { LinkedText } from '@/components/ui/linked-text';
import { Row } from '@/components/ui/stack';
import { StarRating } from '@/components/ui/star-rating';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius } from '@/constants/theme';
import { joinParts } from '@/utils/text';

/** What the resident reported, with its photos and, once closed, its rating. */
export function TicketDetails({ ticket }: { ticket: TicketSummary }) {
  const [viewedPhotoIndex, setViewedPhotoIndex] = useState<number | null>(null);
  return (
    <Card>
      <TicketHeading
        ticket={ticket}
        caption={joinParts(getTicketLocation(ticket), VISIT_WINDOWS[ticket.visitWindow].summary)}
      />
      <LinkedText>{ticket.description}</LinkedText>
      {ticket.photoKeys.length > 0 && (
        <Row isWrapping>
          {ticket.photoKeys.map((fileKey, index) => (
            <Touchable
              key={fileKey}
              label={`View photo ${index + 1}`}
              onPress={() => setViewedPhotoIndex(index)}
            >
              <Photo fileKey={fileKey} style={styles.photo} />
            </Touchable>
          ))}
        </Row>
      )}
      {ticket.rating !== null && (
        <>
          <Divider />
          <Row justify="space-between">
            <Text variant="small" color="textSecondary">
              Rating
            </Text>
            <StarRating value={ticket.rating} />
          </Row>
        </>
      )}
      {viewedPhotoIndex !== null && (
        <PhotoViewer
          fileKeys={ticket.photoKeys}
          initialIndex={viewedPhotoIndex}
          onClose={() => setViewedPhotoIndex(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE, borderRadius: radius.control },
});
