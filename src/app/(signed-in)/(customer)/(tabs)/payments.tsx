export { PaymentsScreen as default } from '@/components/payments/payments-screen';
