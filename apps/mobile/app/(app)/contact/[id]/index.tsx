export { ContactDetailScreen as default } from '@/features/contacts/screens/ContactDetailScreen';
