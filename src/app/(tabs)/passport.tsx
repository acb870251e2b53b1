export { PassportScreen as default } from '@/components/passport/passport-screen';
