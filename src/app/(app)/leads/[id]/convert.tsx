export { ConvertLeadScreen as default } from '@/features/prospecting/screens/ConvertLeadScreen';
