import { router } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';

import { type ListStaffTicketsParams, TicketStatus } from '@/api/generated';
import { PagedList } from '@/components/layout/paged-list';
import { Screen } from '@/components/layout/screen';
import { getTicketLocation, TICKET_STATUSES } from '@/components/tickets/ticket';
import { TicketCard } from '@/components/tickets/ticket-card';
import { Chip, HorizontalStrip } from '@/components/ui/chip';
import { CommunityFilterChip } from '@/components/ui/community-filter-chip';
import type { Option } from '@/components/ui/option';
import { OptionSheet } from '@/components/ui/option-sheet';
import { RoundButton } from '@/components/ui/round-button';
import { SearchInput } from '@/components/ui/search-input';
import type { StateViewProps } from '@/components/ui/state-view';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useCurrentUser } from '@/providers/user-context';
import { useStaffTickets } from '@/queries/use-staff-tickets';
import { joinParts } from '@/utils/text';

type StatusFilter = TicketStatus | 'unresolved' | 'all';

const STATUS_OPTIONS: Option<StatusFilter>[] = [
  { value: 'unresolved', label: 'To do' },
  ...Object.values(TicketStatus).map((value) => ({ value, label: TICKET_STATUSES[value].label })),
  { value: 'all', label: 'Any status' },
];

export function StaffTicketsScreen() {
  const user = useCurrentUser();
  const [searchText, setSearchText] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('unresolved');
  const [isMineOnly, setIsMineOnly] = useState(false);
  const [communityId, setCommunityId] = useState<string>();
  const statusSheet = useDisclosure();
  const search = useDebouncedValue(searchText.trim() || undefined);
  const query = useStaffTickets({
    ...buildStatusParams(statusFilter),
    assigneeId: isMineOnly ? user.id : undefined,
    communityId,
    search,
  });

  function clearFilters() {
    setStatusFilter('all');
    setIsMineOnly(false);
    setCommunityId(undefined);
  }

  function buildEmptyState(): StateViewProps {
    const isFiltered = statusFilter !== 'all' || isMineOnly || communityId !== undefined;
    const action = isFiltered
      ? {
          label: search ? 'Search all tickets' : 'Show all tickets',
          variant: 'secondary' as const,
          onPress: clearFilters,
        }
      : undefined;
    if (search) {
      const message =
        "Try a ticket number, a resident's name, a unit or a whole word from the report.";
      return { icon: Search, title: 'No tickets match', message, action };
    }
    const title = statusFilter === 'unresolved' ? 'Nothing to fix right now' : 'No tickets here';
    const message = 'Tickets appear as soon as residents report a problem.';
    return { icon: Wrench, title, message, action };
  }

  return (
    <Screen
      title="Tickets"
      query={query}
      action={
        <RoundButton
          icon={MessageCircle}
          label="Enquiries"
          onPress={() => router.push('/staff/enquiries')}
        />
      }
      toolbar={
        <>
          <SearchInput label="Search tickets" value={searchText} onChange={setSearchText} />
          <HorizontalStrip>
            <Chip
              role="button"
              icon={ListFilter}
              label={STATUS_OPTIONS.find(({ value }) => value === statusFilter)?.label ?? ''}
              isSelected={statusFilter !== 'all'}
              onPress={statusSheet.open}
            />
            <Chip
              role="checkbox"
              label="Assigned to me"
              isSelected={isMineOnly}
              onPress={() => setIsMineOnly(!isMineOnly)}
            />
            <CommunityFilterChip value={communityId} onChange={setCommunityId} />
          </HorizontalStrip>
        </>
      }
    >
      <PagedList
        query={query}
        subject="the tickets"
        empty={buildEmptyState()}
        renderRow={(ticket) => (
          <TicketCard
            ticket={ticket}
            caption={joinParts(ticket.user.fullName, getTicketLocation(ticket))}
            note={joinParts(`#${ticket.reference}`, ticket.assigneeName ?? 'Unassigned')}
            onPress={() => router.push(`/staff/tickets/${ticket.id}`)}
          />
        )}
      />
      <OptionSheet
        {...statusSheet.sheetProps}
        title="Status"
        options={STATUS_OPTIONS}
        value={statusFilter}
        onChange={setStatusFilter}
      />
    </Screen>
  );
}

function buildStatusParams(statusFilter: StatusFilter): ListStaffTicketsParams {
  if (statusFilter === 'all') return {};
  return statusFilter === 'unresolved' ? { unresolvedOnly: true } : { status: statusFilter };
}
