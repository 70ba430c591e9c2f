export { LeasesScreen as default } from '@/components/leases/leases-screen';
