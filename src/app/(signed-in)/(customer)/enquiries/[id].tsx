export { EnquiryScreen as default } from '@/components/enquiries/enquiry-screen';
