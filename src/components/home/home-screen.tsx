import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';

import type { Home } from '@/api/generated';
import { AmountDueCard } from '@/components/home/amount-due-card';
import { DocumentWarning } from '@/components/home/document-warning';
import { HomeLeaseCard } from '@/components/home/home-lease-card';
import { buildGreeting, describeHome, hasLeaseWithStatus } from '@/components/home/home-summary';
import { NewsStrip } from '@/components/home/news-strip';
import { QuickActions } from '@/components/home/quick-actions';
import { buildNoLeaseState } from '@/components/layout/no-lease-state';
import { QueryState } from '@/components/layout/query-state';
import { ScrollContent } from '@/components/layout/scroll-content';
import { SlateScreen } from '@/components/layout/slate-screen';
import { PushPrompt } from '@/components/notifications/push-prompt';
import { TicketRow } from '@/components/tickets/ticket-row';
import { Card, CardList } from '@/components/ui/card';
import { RoundButton } from '@/components/ui/round-button';
import { SkeletonBlock, SkeletonLines, SkeletonPhotoCards } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { StateView } from '@/components/ui/state-view';
import { radius } from '@/constants/theme';
import { useCurrentUser } from '@/providers/user-context';
import { useHome } from '@/queries/use-home';

export function HomeScreen() {
  const user = useCurrentUser();
  const query = useHome();
  const hasNews = query.data !== undefined && hasLeaseWithStatus(query.data, 'approved', 'active');

  return (
    <SlateScreen
      title={buildGreeting(user.fullName)}
      subtitle={describeHome(query.data?.leaseCards ?? [])}
      query={query}
      action={hasNews && <NewsButton unreadCount={query.data.unreadAnnouncementCount} />}
    >
      <QueryState query={query} subject="your home" skeleton={<HomeSkeleton />}>
        {(home) => (
          <ScrollContent query={query}>
            <HomeContent home={home} />
          </ScrollContent>
        )}
      </QueryState>
    </SlateScreen>
  );
}

function HomeContent({ home }: { home: Home }) {
  const isResident = hasLeaseWithStatus(home, 'active');
  return (
    <>
      {isResident && <DocumentWarning documents={home.identityDocuments} />}
      {home.leaseCards.map((card) => (
        <HomeLeaseCard key={card.lease.id} card={card} home={home} />
      ))}
      <AmountDueCard home={home} />
      {isResident && <QuickActions />}
      {home.openTickets.length > 0 && (
        <CardList>
          {home.openTickets.map((ticket) => (
            <TicketRow key={ticket.id} ticket={ticket} />
          ))}
        </CardList>
      )}
      <NewsStrip posts={home.announcements} />
      {home.leaseCards.length === 0 ? (
        <StateView
          {...buildNoLeaseState(
            'Browse the homes that are available now and apply in a few minutes.',
          )}
        />
      ) : (
        <PushPrompt message="Hear straight away about your lease, payments and requests." />
      )}
    </>
  );
}

function NewsButton({ unreadCount }: { unreadCount: number }) {
  return (
    <RoundButton
      icon={Megaphone}
      variant="onDark"
      label={unreadCount > 0 ? `Community news, ${unreadCount} unread` : 'Community news'}
      badgeCount={unreadCount}
      onPress={() => router.push('/news')}
    />
  );
}

function HomeSkeleton() {
  return (
    <>
      <Card>
        <Row gap="md">
          <SkeletonBlock width={72} height={72} borderRadius={radius.pill} />
          <Column isFlexible>
            <SkeletonLines />
          </Column>
        </Row>
      </Card>
      <Card>
        <SkeletonLines />
      </Card>
      <SkeletonBlock height={68} />
      <SkeletonPhotoCards count={1} />
    </>
  );
}
