export { NetworkScreen as default } from '@/features/network/screens/NetworkScreen';
