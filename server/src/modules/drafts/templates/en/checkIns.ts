import type { TemplateCatalog } from '../types.ts';

export const checkInOpeners: TemplateCatalog['checkInOpeners'] = {
  unknown: {
    friendly: [
      'I was thinking of you and wanted to say hello.',
      'I hope life is treating you well.',
      'just a quick hello from me.',
    ],
    formal: [
      'I hope you are keeping well.',
      'I wanted to take a moment to get in touch.',
      'I hope all is well with you.',
    ],
  },
  recent: {
    friendly: ['I hope your week is going well.', 'just a quick hello from me.', 'it’s me again!'],
    formal: [
      'I hope your week is going well.',
      'just a short note to keep in touch.',
      'I hope all is well with you.',
    ],
  },
  elapsed: {
    friendly: [
      'it’s been {duration} since we last caught up.',
      'I can’t believe it’s been {duration} since we were last in touch!',
      'time flies: our last catch-up was {duration} ago.',
    ],
    formal: [
      'it has been {duration} since we were last in touch.',
      'I hope you have been well since we were in touch {duration} ago.',
      'after {duration}, it is high time I got back in touch.',
    ],
  },
};

export const checkIns: TemplateCatalog['checkIns'] = {
  close: {
    friendly: [
      'How are you, really? Tell me everything when you have five minutes.',
      'What’s new with you? I’d love to hear your news.',
      'Fancy a call this week? No special reason, it would just be good to hear your voice.',
    ],
    formal: [
      'How are you? I would be very glad to hear your news when you have a moment.',
      'How is life treating you? I always enjoy hearing from you.',
      'Would you have time for a call this week? It would be a pleasure to catch up.',
    ],
  },
  client: {
    friendly: [
      'How is everything at home? If you ever need a hand or a second opinion, you know where I am.',
      'How are things with you? If a property question ever comes up, big or small, send it my way.',
      'What’s new with you? And if you’re ever curious about prices near you, just ask.',
    ],
    formal: [
      'How is everything at home? Should you need advice on any property matter, I am always happy to help.',
      'I like to hear how my clients are getting on. Is there anything I can help you with at the moment?',
      'How are things with you? If an update on prices in your area would be useful, I would gladly prepare one.',
    ],
  },
  partner: {
    friendly: [
      'How is business? Tell me what kind of client you’re looking for at the moment and I’ll keep an ear out.',
      'How does the market look from where you are? I’d love to compare notes.',
      'What are you working on these days? If one of your clients has a property question, I’m happy to help.',
    ],
    formal: [
      'How is business? Do tell me which clients you are looking for at present, so that I can think of you when the occasion arises.',
      'I would value your view of the market. Would you have ten minutes to compare notes?',
      'How are things at your end? If any of your clients needs property advice, I would be glad to help.',
    ],
  },
  prospect: {
    friendly: [
      'How are your property plans coming along? If anything is puzzling you, ask away.',
      'Have your plans moved on at all? No rush, I’m here whenever you want to talk them through.',
      'Would a quick call about your plans help? Ten minutes is often enough to see things more clearly.',
    ],
    formal: [
      'How are your property plans coming along? I am happy to answer any question, with no obligation.',
      'Has your thinking moved on? Whatever your timing, I would be glad to help you prepare.',
      'Would a short call about your plans be useful? Ten minutes is often enough to clarify the next step.',
    ],
  },
  wider: {
    friendly: [
      'What have you been up to? I’d love to hear your news.',
      'How is everything going? It would be great to catch up.',
      'No agenda, I just wondered how you’re doing. What’s new?',
    ],
    formal: [
      'How have you been? I would be delighted to hear your news.',
      'How are things with you? It would be a pleasure to catch up when you have a moment.',
      'I simply wondered how you are getting on. Do drop me a line if you have a minute.',
    ],
  },
  team: {
    friendly: [
      'How are your deals coming along? Shout if you could use a hand with any of them.',
      'What’s going well at the moment, and what’s stuck? Happy to think it through with you.',
      'Shall we grab fifteen minutes to go over what’s on your plate?',
    ],
    formal: [
      'How are your current deals progressing? Please tell me if I can help with any of them.',
      'What is going well at the moment, and where could you use support? I am glad to make time.',
      'Shall we set aside fifteen minutes to go over your priorities together?',
    ],
  },
  recruitment: {
    friendly: [
      'Where have you got to with your career plans? Ask me anything about the job, the good bits and the hard ones.',
      'Curious what a week in my job really looks like? I’d happily tell you over a coffee.',
      'How is work going? If you ever feel like a change, let’s talk, no strings attached.',
    ],
    formal: [
      'How are your career plans coming along? I would gladly answer your questions about the profession, frankly and in confidence.',
      'If you would like to know what the work of an independent agent really involves, I would be happy to tell you over a coffee.',
      'How is your work going? Should you be considering a change, I am available to discuss it, with no obligation.',
    ],
  },
};
