export { BuyersScreen as default } from '@/features/buyers/screens/BuyersScreen';
