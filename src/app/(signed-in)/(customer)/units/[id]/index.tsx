export { UnitScreen as default } from '@/components/units/unit-screen';
