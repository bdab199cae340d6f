export { EditContactScreen as default } from '@/features/network/screens/EditContactScreen';
