export { StaffAmenityScreen as default } from '@/components/amenities/staff-amenity-screen';
