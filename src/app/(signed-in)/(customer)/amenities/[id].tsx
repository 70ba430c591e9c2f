export { BookSlotScreen as default } from '@/components/bookings/book-slot-screen';
