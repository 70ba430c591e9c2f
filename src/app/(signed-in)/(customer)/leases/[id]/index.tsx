export { LeaseScreen as default } from '@/components/leases/lease-screen';
