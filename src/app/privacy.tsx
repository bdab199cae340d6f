export { PrivacyScreen as default } from '@/features/legal/screens/PrivacyScreen';
