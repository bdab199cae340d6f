export const onboarding = {
  progress: '{{stepNumber}} of {{stepCount}}',
  name: {
    title: 'Welcome. What should we call you?',
    subtitle: 'Use the name your clients know you by. It signs your messages.',
    label: 'Your name',
    placeholder: 'First and last name',
    referralApplied: 'Referral code applied.',
    trial: 'Pro is yours until {{date}}, with nothing to pay.',
    signedInAs: 'Signed in as {{email}}',
    switchAccount: 'Use another account',
  },
  targets: {
    title: 'What are you aiming for this year?',
    subtitle: 'You can change these whenever you like.',
    yearlyTarget: 'Yearly commission target',
    avgCommission: 'Average commission per sale',
    result: 'That comes to',
    incomplete: 'Enter both amounts to see how many sales that takes.',
    pace: {
      onePerYear: '1 sale in the year',
      monthsPerSale: '{{saleCount}} sales, one every {{value}} months',
      weeksPerSale: '{{saleCount}} sales, one every {{value}} weeks',
      onePerMonth: '{{saleCount}} sales, one a month',
      salesPerMonth: '{{saleCount}} sales, {{value}} a month',
    },
  },
  importOffer: {
    title: 'Who already knows and trusts you?',
    subtitle:
      'Pick friends, past clients and partners from your phone. Only the people you tick are saved to your account.',
    accept: 'Import from my phone',
    skip: 'Skip for now',
  },
  crashReports: {
    title: 'Send crash reports',
    caption: 'They help us fix problems and hold no contact data. They may be processed outside Europe.',
  },
};
