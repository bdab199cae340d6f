export { InviteScreen as default } from '@/features/auth/screens/InviteScreen';
