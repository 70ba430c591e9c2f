export { StaffMoveOutScreen as default } from '@/components/move-out/staff-move-out-screen';
