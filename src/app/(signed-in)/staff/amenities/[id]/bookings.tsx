export { DayBookingsScreen as default } from '@/components/amenities/day-bookings-screen';
