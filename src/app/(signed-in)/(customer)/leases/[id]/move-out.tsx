export { MoveOutScreen as default } from '@/components/move-out/move-out-screen';
