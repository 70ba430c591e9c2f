export { StaffTicketsScreen as default } from '@/components/tickets/staff-tickets-screen';
