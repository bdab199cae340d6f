export { EditLeadScreen as default } from '@/features/prospecting/screens/EditLeadScreen';
