export { NameScreen as default } from '@/components/settings/name-screen';
