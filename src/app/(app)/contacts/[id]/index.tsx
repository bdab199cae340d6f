export { ContactDetailScreen as default } from '@/features/network/screens/ContactDetailScreen';
