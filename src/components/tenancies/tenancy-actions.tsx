import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';

import type { Tenancy } from '@/api/generated';
import { CancelLeaseSheet } from '@/components/applications/application-sheets';
import { QUEUE_KINDS } from '@/components/queue/queue-items';
import { buildTenancyLinks } from '@/components/tenancies/tenancy-links';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useDisclosure } from '@/hooks/use-disclosure';

export function TenancyActions({ tenancy }: { tenancy: Tenancy }) {
  const cancellation = useDisclosure();
  const links = buildTenancyLinks(tenancy);
  const isCancellable = tenancy.lease.status === 'approved';

  return (
    <>
      {(links.length > 0 || isCancellable) && (
        <CardList>
          {links.map(({ kind, title, subtitle, href }) => (
            <ListRow
              key={kind}
              icon={QUEUE_KINDS[kind].icon}
              tone={QUEUE_KINDS[kind].tone}
              title={title}
              subtitle={subtitle}
              onPress={() => router.push(href)}
            />
          ))}
          {isCancellable && (
            <ListRow
              icon={Ban}
              tone="danger"
              title="Cancel the lease"
              onPress={cancellation.open}
            />
          )}
        </CardList>
      )}
      <CancelLeaseSheet lease={tenancy.lease} {...cancellation.sheetProps} />
    </>
  );
}
