import { createMessageTones } from './pipeline';

export const prospecting = {
  summary_zero: 'No private sellers in progress',
  summary_one: '{{count}} private seller · {{dueCount}} due',
  summary_other: '{{count}} private sellers · {{dueCount}} due',
  add: 'Add a lead',
  addFirst: 'Add your first lead',
  searchPlaceholder: 'Search name, phone or address',
  emptyTitle: 'Turn listings into mandates',
  emptyMessage: 'Add a private seller, and get seven steps over 90 days, each with its message written.',
  missingTitle: 'This lead no longer exists',
  status: { active: 'Active', converted: 'Converted', closed: 'Closed' },
  emptyStatus: {
    active: {
      title: 'No active leads',
      message: 'Seen a private listing? Add its seller to start the sequence.',
    },
    converted: { title: 'No mandates yet', message: 'Leads who sign a mandate with you appear here.' },
    closed: { title: 'No closed leads', message: 'Leads come here when you close them, or after day 90.' },
  },
  privateSeller: 'Private seller',
  day: 'day',
  dayProgress: 'Day {{day}} of {{dayCount}}',
  sequenceTitle: '90-day sequence',
  call: 'Call {{name}}',
  showAdvice: 'Show every step’s advice and message',
  hideAdvice: 'Show only the next step’s advice',
  outcome: {
    converted: 'Mandate signed on {{date}}',
    expired: 'No mandate after 90 days',
    noStepsLeft: 'No steps left',
    closedHint: 'If they change their mind, you can still convert this lead.',
  },
  openProperty: 'Open the property',
  openContact: 'Open the contact',
  consent: {
    label: 'Agreed to be contacted?',
    status: { unknown: 'Not asked yet', granted: 'Agreed', refused: 'Refused' },
    date: 'Agreed on',
    record: 'Record consent',
    recordShort: 'Record',
    unknown: 'No agreement recorded',
    granted: 'Agreed to be contacted on {{date}}',
    refused: 'Refused contact on {{date}}',
    refusedCaption: 'Also closes this lead',
    frenchNotice: 'Sales calls and messages need prior agreement. A letter does not.',
    savedToast: 'Answer recorded.',
  },
  form: {
    newTitle: 'New lead',
    editTitle: 'Edit lead',
    listing: 'Listing address',
    listingPlaceholder: '88 rue Garibaldi, Lyon',
    price: 'Listed price',
    startDate: 'Started on',
    duplicateHint: '{{name}} is already in your network. This lead will use that contact.',
    futureDateError: 'Choose today or an earlier date.',
    expiredDateError: 'Choose a date in the last 90 days.',
    refusedError: 'This person asked not to be contacted.',
    activeLeadError: 'This person already has an active lead for this address.',
    save: 'Save lead',
    createdToast: 'Lead saved. Seven steps are planned.',
    savedToast: 'Lead saved.',
  },
  conversion: {
    action: 'Convert to mandate',
    toast: 'Mandate added to your pipeline.',
    alreadyConverted: 'This lead was already converted. Here is its mandate.',
  },
  closure: {
    action: 'Close lead',
    subtitle: 'Choose a reason. The sequence will stop.',
    reasons: {
      not_interested: 'Not interested',
      sold_privately: 'Sold privately',
      other_agent: 'Signed with another agent',
      do_not_contact: 'Asked not to be contacted',
    },
    toast: 'Lead closed.',
  },
  deletion: {
    action: 'Delete lead',
    title: 'Delete this lead?',
    message: 'Its seven steps go with it. {{name}} stays in your network.',
    toast: 'Lead deleted.',
  },
  introduction: {
    title: 'Introduce yourself',
    advice: 'Say who you are and respect their choice to sell alone. Do not ask for the mandate yet.',
    message: createMessageTones(
      'my name is {{agentName}} and I am an independent estate agent. I found your number in your listing ({{address}}). I respect your choice to sell privately, and I am happy to answer any question, with no obligation. If you would rather not hear from me, just reply STOP.',
    ),
  },
  checklist: {
    title: 'Send the seller’s checklist',
    advice: 'Be useful before you ask for anything. Missing documents hold up many private sales.',
    message: createMessageTones(
      'here are the documents that buyers and the notary will ask you for:\n- the title deed\n- the energy certificate and other surveys\n- the latest property tax notice\n- invoices for any work done\n- for a flat, the building’s rules, charges and meeting minutes\nIf one is missing, I can tell you where to get it.',
    ),
  },
  firstWeek: {
    title: 'Ask about the first week',
    advice: 'The first week brings the most calls. Ask how many became viewings, then listen.',
    message: createMessageTones(
      'how is your sale going so far? Have the calls turned into serious viewings? I can share the questions I ask to check a buyer’s financing, if that would help.',
    ),
  },
  valuation: {
    title: 'Offer a free valuation',
    advice: 'Two weeks in, most sellers start to wonder about their price. Bring recent sales nearby.',
    message: createMessageTones(
      'would a second opinion on your price be useful? I can value your property against recent sales nearby. It takes half an hour, it is free, and the report is yours whatever you decide.',
    ),
  },
  firstMonth: {
    title: 'Review the first month',
    advice: 'After a month a listing gets fewer views. Go through calls, viewings and offers together.',
    message: createMessageTones(
      'after a month, a listing tends to get less attention. Are you happy with the viewings and offers so far? I would be glad to look at what could bring buyers back.',
    ),
  },
  plan: {
    title: 'Propose a plan',
    advice: 'Selling alone is tiring by now. Offer a dated plan: photos, price, buyers, reports.',
    message: createMessageTones(
      'if your property is still for sale, I would like to show you how I would sell it: new photos, the right price, buyers whose financing is checked, and regular reports. Could we meet for half an hour this week?',
    ),
  },
  lastRequest: {
    title: 'Ask one last time',
    advice: 'Ask plainly for the mandate. If it is a no, thank them and leave the door open.',
    message: createMessageTones(
      'this is my last message about your sale. If you have found a buyer, congratulations! If not, would you let me take it on? Either way, thank you for your time, and do keep my number.',
    ),
  },
};
