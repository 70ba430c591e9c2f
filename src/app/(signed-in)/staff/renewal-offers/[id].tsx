export { StaffOfferScreen as default } from '@/components/renewals/staff-offer-screen';
