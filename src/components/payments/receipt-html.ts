import type { OwnCharge } from '@/api/generated';
import { buildChargeDetails, type Detail } from '@/components/payments/charge-details';
import { colors, radius, spacing, typography } from '@/constants/theme';
import { formatAmount } from '@/utils/numbers';

// The system fonts cover Arabic, which the app's typeface does not.
const STYLES = `
  * { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    margin: 48px; color: ${colors.text};
    font: ${typography.body.fontSize}px/1.5 -apple-system, Roboto, sans-serif;
  }
  header {
    display: flex; align-items: baseline; justify-content: space-between;
    padding-bottom: ${spacing.lg}px; border-bottom: 4px solid ${colors.primary};
  }
  h1 { margin: 0; font-size: ${typography.title.fontSize}px; }
  section {
    margin: ${spacing.xxxl}px 0 ${spacing.lg}px; padding: ${spacing.xxl}px;
    border-radius: ${radius.card}px; background: ${colors.successTint}; color: ${colors.success};
  }
  strong { display: block; color: ${colors.text}; font-size: ${typography.display.fontSize}px; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: ${spacing.md}px 0; border-bottom: 1px solid ${colors.divider}; }
  th { color: ${colors.textSecondary}; font-weight: 400; text-align: start; white-space: nowrap; }
  td { font-weight: 600; text-align: end; overflow-wrap: anywhere; }
  footer {
    margin-top: ${spacing.xxl}px; color: ${colors.textSecondary};
    font-size: ${typography.caption.fontSize}px;
  }
`;

export function buildReceiptHtml(charge: OwnCharge, payerName: string): string {
  return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>Receipt</title><style>${STYLES}</style></head>
<body>
<header><h1>Fareej</h1><span>Payment receipt</span></header>
<section>Payment received<strong>${formatAmount(charge.amount)}</strong></section>
<table>${buildChargeDetails(charge, payerName).map(buildRow).join('')}</table>
<footer>Times are Dubai time. Please keep this receipt for your records.</footer>
</body>
</html>`;
}

/** `bdi` gives an Arabic value its own direction. */
function buildRow({ label, value }: Detail): string {
  return `<tr><th>${label}</th><td><bdi>${escapeHtml(value)}</bdi></td></tr>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
