export { NotFoundScreen as default } from '@/components/status/not-found-screen';
