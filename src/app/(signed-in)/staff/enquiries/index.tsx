export { StaffEnquiriesScreen as default } from '@/components/enquiries/staff-enquiries-screen';
