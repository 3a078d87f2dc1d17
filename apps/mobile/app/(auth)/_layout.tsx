export { AuthLayout as default, authRouteSettings as unstable_settings } from '@/features/shell/layouts/AuthLayout';
