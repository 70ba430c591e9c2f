import type { Home, LeaseCard, LeaseStatus } from '@/api/generated';
import { getNow } from '@/utils/dates';
import { getFirstName, joinParts } from '@/utils/text';

export function buildGreeting(fullName: string): string {
  return `Good ${getDayPeriod(getNow().hour())}, ${getFirstName(fullName)}`;
}

function getDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

/** Returns the line under the greeting. */
export function describeHome(cards: LeaseCard[]): string {
  const leases = cards.map((card) => card.lease);
  const units = leases.filter(({ status }) => status === 'active').map(({ unit }) => unit);
  if (units.length > 1) return joinParts(...units.map(({ code }) => code));
  if (units[0]) return joinParts(units[0].code, units[0].communityName);
  if (leases.some(({ status }) => status === 'approved')) return 'Your application was approved';
  if (leases.some(({ status }) => status === 'applied')) return 'We have your application';
  return leases.length > 0 ? 'Welcome back' : 'Welcome to Fareej';
}

export function hasLeaseWithStatus(home: Home, ...statuses: LeaseStatus[]): boolean {
  return home.leaseCards.some(({ lease }) => statuses.includes(lease.status));
}
