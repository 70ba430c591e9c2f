export { PostScreen as default } from '@/components/news/post-screen';
