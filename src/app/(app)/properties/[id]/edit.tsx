export { EditPropertyScreen as default } from '@/features/pipeline/screens/EditPropertyScreen';
