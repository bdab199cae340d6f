export { TouchHistoryScreen as default } from '@/features/network/screens/TouchHistoryScreen';
