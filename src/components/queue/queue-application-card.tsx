import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import { StyleSheet } from 'react-native';

import type { Document, Lease, QueueItem } from '@/api/generated';
import { IDENTITY_TYPES } from '@/components/documents/document';
import { formatRent } from '@/components/leases/lease-labels';
import { Photo } from '@/components/media/photo';
import { describeQueueItem } from '@/components/queue/queue-items';
import { WriteButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { ListRow } from '@/components/ui/list-row';
import { Pill, type PillContent } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { radius, sizes, spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useStaffApplication } from '@/queries/use-applications';
import { formatDate } from '@/utils/dates';
import { joinParts } from '@/utils/text';

const PENDING_VALUE = '…';

interface QueueApplicationCardProps {
  item: QueueItem;
  onApprove: (lease: Lease) => void;
  onReject: (lease: Lease) => void;
}

export function QueueApplicationCard({ item, onApprove, onReject }: QueueApplicationCardProps) {
  const { title, timing, href } = describeQueueItem(item);
  const { lease, documents } = useStaffApplication(item.id).data ?? {};
  const isNarrow = useIsNarrow();
  const pill = documents && buildDocumentPill(documents);
  const isDecidable = lease?.status === 'applied';

  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          !isNarrow && (
            <Photo fileKey={lease?.unit.coverKey} fallbackIcon={House} style={styles.photo} />
          )
        }
        title={joinParts(title, item.unitCode)}
        subtitle={joinParts(item.fullName, timing)}
        trailing={pill && <Pill {...pill} />}
        trailingLabel={pill?.label}
        hasChevron={false}
        onPress={() => router.push(href)}
      />
      <Column gap="xs">
        <DetailRow
          isCompact
          label="Starts"
          value={lease ? formatDate(lease.startDate) : PENDING_VALUE}
        />
        <DetailRow isCompact label="Rent" value={lease ? formatRent(lease) : PENDING_VALUE} />
      </Column>
      <Row style={styles.actions}>
        <WriteButton
          label="Reject"
          variant="secondary"
          isFlexible
          isDisabled={!isDecidable}
          onPress={() => lease && onReject(lease)}
        />
        <WriteButton
          label="Approve"
          isFlexible
          isDisabled={!isDecidable}
          onPress={() => lease && onApprove(lease)}
        />
      </Row>
    </Card>
  );
}

function buildDocumentPill(documents: Document[]): PillContent {
  const providedCount = IDENTITY_TYPES.filter((type) =>
    documents.some((document) => document.type === type),
  ).length;
  return {
    label: `${providedCount} of ${IDENTITY_TYPES.length} docs`,
    tone: providedCount === IDENTITY_TYPES.length ? 'success' : 'warning',
  };
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  photo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.control },
  actions: { marginTop: spacing.md },
});
