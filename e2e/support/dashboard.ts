import { runScenario } from './server';

type LeaseScenario =
  | 'create_application'
  | 'create_approved_lease'
  | 'create_rejected_application'
  | 'create_expired_application'
  | 'create_two_home_resident';

/** `subject` is the lease's user. */
export function runLeaseScenario(name: LeaseScenario, communityId: string) {
  return runScenario<{ leaseId: string; subject: string }>(`dashboard/${name}`, { communityId });
}
