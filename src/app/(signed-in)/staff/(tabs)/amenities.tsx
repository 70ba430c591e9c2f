export { StaffAmenitiesScreen as default } from '@/components/amenities/staff-amenities-screen';
