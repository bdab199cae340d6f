export { NewPropertyScreen as default } from '@/features/pipeline/screens/NewPropertyScreen';
