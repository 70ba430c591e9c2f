export { StaffApplicationScreen as default } from '@/components/applications/staff-application-screen';
