export const auth = {
  appName: 'Keyfolk',
  title: 'Your next sale is someone you know.',
  subtitle: 'Keyfolk tells you who to contact each day, so that people think of you when it is time to move.',
  illustration: {
    contactName: 'Marc Delorme',
    contactCaption: 'Time to say hello',
    mandateTitle: 'New mandate',
    mandateCaption: 'Introduced by Marc',
    saleCaption: 'Check in again in 7 days',
  },
  signIn: 'Sign in or create an account',
  enterReferralCode: 'I have a referral code',
  referralCode: 'Referral code',
  referralHint: 'A new account gets {{referredDays}} days of Pro instead of {{usualDays}}.',
  privacyNotice:
    'Your data is hosted in Europe under the GDPR and stays private. Export or delete it at any time.',
  offline: 'Connect to the internet to sign in.',
  cancelled: 'Sign-in was cancelled. Try again when you are ready.',
  accountDeleted: 'You can create a new one once its data is erased, after about a week.',
};
