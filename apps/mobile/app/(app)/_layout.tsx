export {
  SignedInLayout as default,
  signedInRouteSettings as unstable_settings,
} from '@/features/shell/layouts/SignedInLayout';
