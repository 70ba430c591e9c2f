export { MoveInScreen as default } from '@/components/move-in/move-in-screen';
