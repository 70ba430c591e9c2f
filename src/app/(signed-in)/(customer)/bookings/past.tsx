export { PastBookingsScreen as default } from '@/components/bookings/past-bookings-screen';
