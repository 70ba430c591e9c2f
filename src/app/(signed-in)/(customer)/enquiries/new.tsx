export { NewEnquiryScreen as default } from '@/components/enquiries/new-enquiry-screen';
