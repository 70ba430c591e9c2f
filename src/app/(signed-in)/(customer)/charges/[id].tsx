export { ChargeScreen as default } from '@/components/payments/charge-screen';
