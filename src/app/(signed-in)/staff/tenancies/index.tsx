export { TenancySearchScreen as default } from '@/components/tenancies/tenancy-search-screen';
