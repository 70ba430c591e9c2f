export { StaffTicketScreen as default } from '@/components/tickets/staff-ticket-screen';
