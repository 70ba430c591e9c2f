export { RenewScreen as default } from '@/components/renewals/renew-screen';
