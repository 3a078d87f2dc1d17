export { NewContactScreen as default } from '@/features/contacts/screens/NewContactScreen';
