import type { Lease } from '@/api/generated';
import type { Option } from '@/components/ui/option';

/** Returns the choices for "Which home?". Each value is a lease id. */
export function buildHomeOptions(leases: Lease[]): Option<string>[] {
  return leases.map(({ id, unit }) => ({
    value: id,
    label: `${unit.code}, ${unit.communityName}`,
  }));
}
