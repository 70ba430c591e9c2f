export { FeedScreen as default } from '@/components/news/feed-screen';
