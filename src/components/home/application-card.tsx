import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { IdentityDocument, Lease } from '@/api/generated';
import { WithdrawApplicationSheet } from '@/components/applications/application-sheets';
import { summarizeDocuments } from '@/components/home/identity-documents';
import { UnitCoverCard } from '@/components/home/unit-cover-card';
import { CardList, Divider } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatDate, formatShortDate } from '@/utils/dates';
import { formatAmount, formatPrice } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

interface ApplicationCardProps {
  lease: Lease;
  documents: IdentityDocument[];
}

export function ApplicationCard({ lease, documents }: ApplicationCardProps) {
  const { state, title, subtitle } = summarizeDocuments(documents);
  return (
    <>
      <UnitCoverCard unit={lease.unit}>
        <Column gap="xs">
          <Text variant="heading" role="heading">
            Application under review
          </Text>
          <Text variant="small" color="textSecondary">
            {`Sent ${formatShortDate(lease.createdAt)}. This home is reserved for you, and we'll tell you as soon as there's a decision.`}
          </Text>
        </Column>
        <Divider />
        <Column gap="sm">
          <DetailRow
            isCompact
            label="Home"
            value={joinParts(lease.unit.code, lease.unit.communityName)}
          />
          <DetailRow isCompact label="Starts" value={formatDate(lease.startDate)} />
          <DetailRow isCompact label="Rent" value={`${formatPrice(lease.annualRent)} a year`} />
          <DetailRow isCompact label="Deposit" value={formatAmount(lease.depositAmount)} />
        </Column>
      </UnitCoverCard>
      <CardList>
        <ListRow
          icon={FileText}
          tone={state === 'open' ? 'warning' : 'success'}
          title={title}
          subtitle={subtitle}
          onPress={() => router.push('/documents')}
        />
        <WithdrawRow lease={lease} />
      </CardList>
    </>
  );
}

export function WithdrawRow({ lease }: { lease: Lease }) {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow icon={Undo2} tone="neutral" title="Withdraw application" onPress={sheet.open} />
      <WithdrawApplicationSheet lease={lease} {...sheet.sheetProps} />
    </>
  );
}
