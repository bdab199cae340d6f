export { PropertyScreen as default } from '@/features/pipeline/screens/PropertyScreen';
