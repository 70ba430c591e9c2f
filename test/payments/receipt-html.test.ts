import { buildReceiptHtml } from '@/components/payments/receipt-html';

import { buildPaidCharge } from './builders';

test('the receipt gives the time of payment in Dubai', () => {
  expect(buildReceiptHtml(buildPaidCharge(), 'Layla Haddad')).toContain(
    '10 Jan 2027, 6:41\u00A0pm',
  );
});

test('an Arabic name keeps its own direction', () => {
  expect(buildReceiptHtml(buildPaidCharge(), 'ليلى حداد')).toContain('<bdi>ليلى حداد</bdi>');
});

test('markup in a description is escaped', () => {
  const html = buildReceiptHtml(buildPaidCharge({ title: '<b>Keys & fob</b>' }), 'Layla Haddad');

  expect(html).toContain('&#60;b&#62;Keys &#38; fob&#60;/b&#62;');
});
