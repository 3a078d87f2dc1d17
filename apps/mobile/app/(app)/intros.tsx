export { IntrosScreen as default } from '@/features/intros/screens/IntrosScreen';
