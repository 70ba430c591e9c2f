export { BookingsScreen as default } from '@/components/bookings/bookings-screen';
