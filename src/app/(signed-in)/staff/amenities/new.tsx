export { NewAmenityScreen as default } from '@/components/amenities/amenity-editor-screens';
