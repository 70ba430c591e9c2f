export { TenancyScreen as default } from '@/components/tenancies/tenancy-screen';
