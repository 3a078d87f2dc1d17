export { redirectSystemPath } from '@/lib/device/native/appleReturnUrl';
