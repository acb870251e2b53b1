export { CatalogScreen as default } from '@/components/catalog/catalog-screen';
