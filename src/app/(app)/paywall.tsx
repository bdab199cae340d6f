export { PaywallScreen as default } from '@/features/plans/screens/PaywallScreen';
