export { ReferralScreen as default } from '@/features/referrals/screens/ReferralScreen';
