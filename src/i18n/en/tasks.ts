export const tasks = {
  done: 'Done',
  snooze: 'Snooze',
  doneLabel: 'Done: {{name}}',
  snoozeLabel: 'Snooze: {{name}}',
  whatsAppLabel: 'WhatsApp: {{name}}',
  doneToast: 'Done.',
  doneUntilToast: 'Done. {{name}} comes back on {{date}}.',
  snoozedToast: 'Snoozed until {{date}}.',
  snoozeSubtitle: '{{name}} comes back in…',
  snoozeSubtitleWithoutName: 'This comes back in…',
  dayUnit_one: 'day',
  dayUnit_other: 'days',
  pickDate: 'Pick a date',
  unavailable: {
    missingPhone: 'Add a phone number',
    missingEmail: 'Add an email address',
    refused: 'Asked not to be contacted',
  },
  linkFailed: {
    whatsapp: 'WhatsApp could not be opened on this phone.',
    call: 'This phone could not start the call.',
    email: 'No email app could be opened on this phone.',
  },
  prompt: {
    title: 'Log as contacted?',
    subtitle: {
      whatsapp: '{{name}}, on WhatsApp',
      call: '{{name}}, by phone',
      email: '{{name}}, by email',
    },
    note: 'Add a note (optional)',
    nextReminder: 'Next reminder on',
    confirm: 'Yes, log it',
    decline: 'Not now',
    noAnswer: 'No answer',
  },
  greeting: {
    friendly: 'Hi {{name}},',
    formal: 'Hello {{name}},',
    withoutName: 'Hello,',
  },
  checkIn: {
    close: 'I was just thinking of you. How are you doing? It would be lovely to catch up soon.',
    client: 'I hope all is well with you. How are things at home? If I can help with anything, just ask.',
    partner: 'how is business? I would be glad to compare notes over a coffee one of these days.',
    prospect:
      'how are your property plans coming along? I am happy to answer any question, with no obligation.',
    wider: 'I was thinking of you and wanted to say hello. How have you been?',
    team: 'how is your week going? Tell me if I can give you a hand with anything.',
    recruitment:
      'how are your career plans coming along? I would be glad to talk them over whenever it suits you.',
  },
};
