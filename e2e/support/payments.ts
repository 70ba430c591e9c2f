import { createNeighbourhood, runScenario } from './server';

interface RentDueOptions {
  residentName?: string;
  daysOverdue?: number;
  /** In fils, paid in four instalments. */
  annualRent?: number;
}

/** Creates a resident who has paid instalment 1 of 4, with instalment 2 and a fee to pay. */
export async function createRentDue({
  residentName = 'Layla Haddad',
  ...options
}: RentDueOptions = {}) {
  const neighbourhood = await createNeighbourhood({ residentName });
  const charges = await runScenario<{ paidChargeId: string; dueChargeId: string }>(
    'payments/create_rent_due',
    { leaseId: neighbourhood.leaseId, ...options },
  );
  return { ...neighbourhood, ...charges };
}
