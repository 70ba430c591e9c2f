import type { OwnCharge } from '@/api/generated';
import { formatDate, formatDateTime } from '@/utils/dates';

export interface Detail {
  label: string;
  value: string;
}

/** The rows of the charge screen and of the receipt's PDF. */
export function buildChargeDetails(charge: OwnCharge, payerName: string): Detail[] {
  const subject = [
    { label: 'For', value: charge.title },
    { label: 'Home', value: charge.unitName },
  ];
  if (!charge.paidAt) return [...subject, { label: 'Due', value: formatDate(charge.dueDate) }];
  // A charge that was paid before the tenancy was registered has no receipt and no exact time.
  if (!charge.receiptNumber) {
    return [
      ...subject,
      { label: 'Due', value: formatDate(charge.dueDate) },
      { label: 'Paid', value: 'Before you joined Fareej' },
    ];
  }
  return [
    ...subject,
    { label: 'Paid by', value: payerName },
    { label: 'Date', value: formatDateTime(charge.paidAt) },
    { label: 'Receipt number', value: charge.receiptNumber },
  ];
}
