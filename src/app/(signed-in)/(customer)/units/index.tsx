export { UnitSearchScreen as default } from '@/components/units/unit-search-screen';
