export const coach = {
  title: 'Your coach',
  ideaCount_one: '{{count}} idea for today',
  ideaCount_other: '{{count}} ideas for today',
  loading: 'Looking for today’s ideas',
  retryLabel: 'Retry today’s ideas',
  states: {
    offline: {
      title: 'Waiting for a connection',
      message: 'Your ideas will load once you are online.',
    },
    error: { title: 'Today’s ideas did not load', message: 'Try again in a moment.' },
    locked: {
      title: 'Three ideas every morning',
      message: 'With Pro, see who deserves a message today, and why.',
    },
    finished: { title: 'That is all for now', message: 'Your coach will look for fresh ideas tomorrow.' },
    empty: {
      title: 'Nothing to add today',
      message: 'Matches, birthdays and thanks that you owe will show up here.',
    },
  },
  actions: {
    whatsApp: 'Send on WhatsApp',
    draft: 'AI draft',
    dismiss: 'Dismiss',
    openContact: 'View contact',
    openProperty: 'View property',
    optionsLabel: 'Options: {{title}}',
  },
  suggestedMessage: 'Suggested message',
  dismissedToast: 'Idea dismissed.',
  paceReason: '{{actualCount}} of {{targetCount}} prospects reached this month',
  birthday: {
    title: 'Wish {{name}} a happy birthday',
    reason: '{{date}} · last spoke {{lastTouch}}',
    advice: 'Keep business out of it. People remember who remembered.',
    message: {
      friendly: 'happy birthday! I hope you have a wonderful day with the people you love.',
      formal: 'I wish you a very happy birthday, and a year of good health and happiness.',
    },
    belatedMessage: {
      friendly: 'a little late, but no less heartfelt: happy birthday! I hope you had a lovely day.',
      formal: 'a little late, I wish you a very happy birthday and a wonderful year ahead.',
    },
  },
  newMatch: {
    title: 'Show {{property}} to {{name}}',
    reason: {
      none: 'New {{score}} match',
      preapproved: 'New {{score}} match, financing approved',
      cash: 'New {{score}} match, cash buyer',
    },
    advice: 'Buyers stay loyal to the agent who tells them first. Offer a viewing while it is still news.',
  },
  thanks: {
    title: 'Thank {{fullName}}',
    reason: {
      contact: 'Introduced someone to you',
      mandate: 'Their introduction became a mandate',
      sale: 'Their introduction became a sale',
    },
    advice: 'Someone who is thanked for one introduction is glad to make the next.',
    message: {
      friendly:
        'thank you so much for the introduction. Passing on my name is the best compliment you could pay me.',
      formal: 'I wanted to thank you personally for passing on my name. Your trust means a great deal to me.',
    },
  },
  stalledMandate: {
    title: 'Review the sale with {{name}}',
    reason: '{{property}} · for sale for {{duration}}',
    advice:
      'Raise it before your seller does. Bring the viewing feedback and recent sales, and agree on one change.',
    message: {
      friendly:
        'shall we take stock of your sale? We can look at what is working and what we could adjust. Which day suits you?',
      formal:
        'I suggest we review your sale together: what is working, and what we might adjust. Which day would suit you?',
    },
  },
  referral: {
    title: 'Ask {{name}} for a referral',
    reason: 'Past client · last spoke {{lastTouch}}',
    advice:
      'Past clients know how you work. Most are happy to recommend you, but few think of it until they are asked.',
    message: {
      friendly:
        'I hope all is well! Do you know anyone who is thinking of selling or buying? Feel free to pass on my number, I will take good care of them.',
      formal:
        'I hope you are keeping well. If someone you know is thinking of selling or buying, I would be grateful if you passed on my details. They will be very well looked after.',
    },
  },
  coolingSegment: {
    title: 'Catch up with {{fullName}}',
    reason: '{{segment}} · {{rate}} warm',
    advice:
      'This part of your network is cooling. A message that asks for nothing is the best way to warm it up.',
  },
  behindPace: {
    title: 'Check in with {{fullName}}',
    advice:
      'The month is behind the pace that your target needs, and this prospect has not heard from you since it began.',
  },
  findProspect: {
    title: 'Find one new prospect',
    advice:
      'The month is behind the pace that your target needs. A private listing in your area is the quickest place to start.',
    action: 'Add a lead',
  },
  setupContacts: {
    title: 'Bring in your network',
    reason: 'Friends, past clients and partners',
    advice:
      'Most sales start with people who already know you. Keyfolk tells you when each of them is due a message.',
    action: 'Import contacts',
  },
  setupProperty: {
    title: 'Track a property',
    reason: 'Never miss a seller follow-up',
    advice: 'Add a valuation or a mandate that you are working on. Each next step will arrive on Today.',
    action: 'Add a property',
  },
  setupBuyer: {
    title: 'Note a buyer’s search',
    reason: 'See which properties fit it',
    advice: 'A budget, a city and a type are enough to score every property for them.',
    action: 'Add a buyer',
  },
  setupLead: {
    title: 'Follow a private listing',
    reason: 'Seven steps towards the mandate',
    advice: 'Pick a private seller in your area. You get a 90-day plan, with a message ready for each step.',
    action: 'Add a lead',
  },
};
