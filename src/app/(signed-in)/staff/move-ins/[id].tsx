export { StaffMoveInScreen as default } from '@/components/move-in/staff-move-in-screen';
