export { NewClosureScreen as default } from '@/components/amenities/new-closure-screen';
