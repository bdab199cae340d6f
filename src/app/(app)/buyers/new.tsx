export { NewBuyerScreen as default } from '@/features/buyers/screens/NewBuyerScreen';
