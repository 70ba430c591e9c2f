export { SignedInLayout as default } from '@/components/navigation/signed-in-layout';
