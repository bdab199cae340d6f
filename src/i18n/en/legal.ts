export const legal = {
  privacy: {
    title: 'Privacy notice',
    summary: {
      title: 'Your network stays yours',
      body: 'It is hosted in Europe, no other agent can see it, and you can export or delete it at any time.',
    },
    storedData: {
      title: 'What Keyfolk stores',
      body: 'Your account: the identifier, name and email from your sign-in, your targets, language, country, time zone, plan and purchases, and a notification token if you allow notifications. Keyfolk never sees your password.\nYour work: the contacts, touches, notes, tasks, properties, leads, buyers and campaigns that you add. They are used to run the app for you.',
    },
    hosting: {
      title: 'Where it is kept',
      body: 'In a database hosted in Europe, where each account is isolated from the others.\nYour phone keeps a copy so that the app works offline. Signing out removes that copy.',
    },
    addressBook: {
      title: 'Your phone’s contacts',
      body: 'Keyfolk reads them only when you import, with your permission, and never changes them. Only the people you tick are uploaded, with their name, number, email and birthday.',
    },
    messages: {
      title: 'Messages and campaigns',
      body: 'WhatsApp messages, calls and single emails open in your own apps, which receive the number or address and the prepared text. Keyfolk cannot read your conversations.\nThe coach and the drafts come from Keyfolk’s own rules and templates. No outside AI service receives your data.\nCampaigns go through a mail server, one message for each person, with a link to unsubscribe. An unsubscribe is remembered even if you delete the contact.',
    },
    referrals: {
      title: 'Referrals',
      body: 'If you join with a code, the agent who invited you sees your first name, your initial, when you joined and when you first subscribed, and nothing else.',
    },
    crashReports: {
      title: 'Crash reports',
      body: 'They are off until you agree, and you can change your mind in Settings. They go to Firebase Crashlytics, a Google service that may process them outside Europe. They hold technical details and your account identifier, and no contact data.',
    },
    rights: {
      title: 'Your rights',
      body: 'The GDPR lets you access, correct, take away and erase your data. You can edit your records in the app, and export them all as one file from the More tab. You can also complain to your data protection authority.',
    },
    deletion: {
      title: 'Deleting your account',
      body: 'Your data is kept until you delete it. Deleting your account at once ends all your sessions, blocks sign-in, stops queued campaigns and clears Keyfolk’s data from your phone.\nYour records are erased from the database after 7 days, and from backups within 30.',
    },
  },
  terms: {
    title: 'Terms of use',
    summary: {
      title: 'How Keyfolk works',
      body: 'Keyfolk helps independent estate agents keep in touch with their network. Here is what you get, and what is up to you.',
    },
    plans: {
      title: 'Trial and plans',
      body: 'Every account starts with {{trialDays}} days of Pro, with nothing to pay. The free plan then holds {{contactLimit}} contacts and their reminders.\nPro lifts that limit and adds the pipeline, prospecting, buyers, the simulator, stats and the coach, with {{aiUseLimit}} AI drafts and {{emailLimit}} campaign emails a month. Unlimited removes those two monthly caps.\nPaid plans are monthly or yearly. You see the price before you buy.',
    },
    planEnd: {
      title: 'When a plan ends',
      body: 'Nothing is deleted. Your contacts stay editable and the Pro modules become read-only. You can add a contact while you have fewer than {{contactLimit}}.',
    },
    referrals: {
      title: 'Referrals',
      body: 'An agent who creates an account with your code gets a {{referredTrialDays}}-day trial. Their first purchase earns you one month of Pro, once for each agent. You cannot refer yourself.',
    },
    contacts: {
      title: 'The people you contact',
      body: 'You choose whom to add and what to send, so it is up to you to have their agreement where the law requires it. Before a campaign, you confirm that its recipients agreed to hear from you.\nOnce you record that someone refuses to be contacted, Keyfolk stops their tasks, suggestions and campaigns.',
    },
    suggestions: {
      title: 'Suggestions and figures',
      body: 'Drafts, scores, matches and simulations are worked out from what you enter. They are an aid, and neither legal advice nor a promise of sales. Read a draft before you send it.',
    },
    offline: {
      title: 'Working offline',
      body: 'A change made offline exists only on your phone until it has synced. AI, campaigns and purchases need a connection.',
    },
    leaving: {
      title: 'Leaving',
      body: 'On any plan, you can export your data and delete your account from the app at any time.',
    },
  },
};
