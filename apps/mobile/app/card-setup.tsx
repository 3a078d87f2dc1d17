export { CardSetupScreen as default } from '@/features/card/screens/CardSetupScreen';
