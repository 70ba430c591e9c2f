export { CustomerTabs as default } from '@/components/navigation/tabs';
