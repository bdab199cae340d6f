export { EditBuyerScreen as default } from '@/features/buyers/screens/EditBuyerScreen';
