export { AttendeesScreen as default } from '@/components/news/attendees-screen';
