export { ApplicationScreen as default } from '@/components/applications/application-screen';
