export { NewPostScreen as default } from '@/components/news/post-editor-screens';
