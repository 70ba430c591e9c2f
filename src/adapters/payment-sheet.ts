import type { PaymentSession } from '@/api/generated';

/** Where a bank's verification page returns to the app. */
export const PAYMENT_RETURN_PATH = 'payment-return';

/** "submitted" does not mean paid: only the provider's event to the server pays a charge. */
export type PaymentSheetResult =
  { status: 'submitted' } | { status: 'closed' } | { status: 'failed'; message?: string };

export interface PaymentSheet {
  /** Resolves when the sheet has closed. It shows a declined card itself, and stays open. */
  present(session: PaymentSession): Promise<PaymentSheetResult>;
}
