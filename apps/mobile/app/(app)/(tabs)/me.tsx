export { MeScreen as default } from '@/features/card/screens/MeScreen';
