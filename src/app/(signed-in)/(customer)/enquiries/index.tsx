export { EnquiriesScreen as default } from '@/components/enquiries/enquiries-screen';
