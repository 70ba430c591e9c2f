export { StaffEnquiryScreen as default } from '@/components/enquiries/staff-enquiry-screen';
