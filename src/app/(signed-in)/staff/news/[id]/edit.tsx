export { EditPostScreen as default } from '@/components/news/post-editor-screens';
