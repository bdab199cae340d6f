export { NewContactScreen as default } from '@/features/network/screens/NewContactScreen';
