export { AddVisitScreen as default } from '@/components/visit/add-visit-screen';
