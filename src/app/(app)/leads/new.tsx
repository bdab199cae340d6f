export { NewLeadScreen as default } from '@/features/prospecting/screens/NewLeadScreen';
