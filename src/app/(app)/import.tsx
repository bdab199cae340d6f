export { ImportScreen as default } from '@/features/contactImport/screens/ImportScreen';
