export { BuyerScreen as default } from '@/features/buyers/screens/BuyerScreen';
