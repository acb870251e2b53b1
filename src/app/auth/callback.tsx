export { CallbackScreen as default } from '@/components/sign-in/callback-screen';
