export { StaffNewsScreen as default } from '@/components/news/staff-news-screen';
