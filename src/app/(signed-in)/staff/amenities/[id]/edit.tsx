export { EditAmenityScreen as default } from '@/components/amenities/amenity-editor-screens';
