export { NewTicketScreen as default } from '@/components/tickets/new-ticket-screen';
