export { CardEditScreen as default } from '@/features/card/screens/CardEditScreen';
