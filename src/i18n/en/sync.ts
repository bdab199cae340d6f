export const sync = {
  offlineTitle: 'You are offline.',
  offlineMessage: 'AI, campaigns and purchases are paused.',
  offlinePending_one: '{{count}} change will sync later.',
  offlinePending_other: '{{count}} changes will sync later.',
  rejected_one: '{{count}} change could not be saved to your account.',
  rejected_other: '{{count}} changes could not be saved to your account.',
  review: 'Review',
  signOutWarning: 'Your account keeps its data. Any change that exists only on this phone will be lost.',
};
