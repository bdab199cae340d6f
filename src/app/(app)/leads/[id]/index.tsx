export { LeadScreen as default } from '@/features/prospecting/screens/LeadScreen';
