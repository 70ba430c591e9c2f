export { DocumentReviewScreen as default } from '@/components/documents/document-review-screen';
