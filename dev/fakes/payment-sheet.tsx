import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { create } from 'zustand';

import type { PaymentSheet, PaymentSheetResult } from '@/adapters/payment-sheet';
import { Banner } from '@/components/ui/banner';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

import { devClient } from './dev-client';

/** Each `card` is a key of TEST_CARD_EVENTS in server/dev/fakes/payment_provider.py. */
const TEST_CARDS = [
  {
    card: 'succeeds',
    title: 'Succeeds',
    subtitle: 'Confirmed in a second',
    icon: CircleCheck,
    tone: 'success',
  },
  {
    card: 'declined',
    title: 'Is declined',
    subtitle: 'The sheet stays open for another card',
    icon: CircleX,
    tone: 'danger',
  },
  {
    card: 'confirms_late',
    title: 'Confirms late',
    subtitle: 'Processes for 75 seconds, then succeeds',
    icon: Clock,
    tone: 'info',
  },
  {
    card: 'fails_late',
    title: 'Fails late',
    subtitle: 'Processes for 5 seconds, then fails',
    icon: ClockAlert,
    tone: 'warning',
  },
] as const;

interface SheetState {
  providerRef: string;
  declineMessage: string | null;
  finish: ((result: PaymentSheetResult) => void) | null;
}

const useSheet = create<SheetState>(() => ({
  providerRef: '',
  declineMessage: null,
  finish: null,
}));

/** Asks which test card to use, and has the fake provider emit that card's events. */
export const fakePaymentSheet: PaymentSheet = {
  async present({ providerRef }) {
    const result = await new Promise<PaymentSheetResult>((finish) =>
      useSheet.setState({ providerRef, declineMessage: null, finish }),
    );
    useSheet.setState({ finish: null });
    return result;
  },
};

export function TestCardSheet() {
  const { providerRef, declineMessage, finish } = useSheet();

  async function payWithCard(card: string) {
    const { data } = await devClient.post<Pick<SheetState, 'declineMessage'>>(
      `/payments/${providerRef}/confirm`,
      { card },
    );
    useSheet.setState(data);
    if (!data.declineMessage) finish?.({ status: 'submitted' });
  }

  return (
    <Sheet
      isOpen={finish !== null}
      title="Choose a test card"
      subtitle="Development only. No money moves."
      toolbar={declineMessage && <Banner tone="danger" message={declineMessage} />}
      onClose={() => finish?.({ status: 'closed' })}
    >
      <CardList>
        {TEST_CARDS.map(({ card, ...rowProps }) => (
          <ListRow
            key={card}
            {...rowProps}
            onPress={() => payWithCard(card).catch(() => finish?.({ status: 'failed' }))}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
