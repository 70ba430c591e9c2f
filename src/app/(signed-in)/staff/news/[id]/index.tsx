export { StaffPostScreen as default } from '@/components/news/staff-post-screen';
