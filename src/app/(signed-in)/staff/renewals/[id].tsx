export { StaffRenewalScreen as default } from '@/components/renewals/staff-renewal-screen';
