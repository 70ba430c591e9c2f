export { RecordMoveOutScreen as default } from '@/components/move-out/record-move-out-screen';
