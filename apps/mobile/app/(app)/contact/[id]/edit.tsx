export { EditContactScreen as default } from '@/features/contacts/screens/EditContactScreen';
