import type { TemplateCatalog } from '../types.ts';

export const emails: TemplateCatalog['emails'] = {
  check_in: {
    friendly: [
      {
        subject: 'How are you, {firstName}?',
        paragraphs: [
          'I was going through my address book and thought it was a good moment to say hello. How are things with you?',
          '{segmentOffer}',
          'Hit reply and tell me your news. I read every answer.',
        ],
      },
      {
        subject: 'A quick hello',
        paragraphs: [
          'No newsletter and no sales pitch, just a hello. What have you been up to?',
          '{segmentOffer}',
          'Even a two-line reply would make my day.',
        ],
      },
      {
        subject: 'What’s new with you?',
        paragraphs: [
          'The weeks fly by, and I didn’t want another one to pass without asking how you are.',
          '{segmentOffer}',
          'Write back or give me a ring whenever you like.',
        ],
      },
    ],
    formal: [
      {
        subject: 'How are you, {firstName}?',
        paragraphs: [
          'I hope you are keeping well. Staying in touch matters to me, so I wanted to take a moment to ask how you are.',
          '{segmentOffer}',
          'You can simply reply to this email. I read every answer personally.',
        ],
      },
      {
        subject: 'Keeping in touch',
        paragraphs: [
          'This is not a newsletter, simply a note to ask how you are getting on.',
          '{segmentOffer}',
          'I would be delighted to hear from you, even in a few lines.',
        ],
      },
      {
        subject: 'A short note to say hello',
        paragraphs: [
          'The weeks pass quickly, and I did not want to let more of them go by without writing to you.',
          '{segmentOffer}',
          'Please feel free to write or call whenever it suits you.',
        ],
      },
    ],
  },
  thanks: {
    friendly: [
      {
        subject: 'Thank you, {firstName}',
        paragraphs: [
          'I don’t say it often enough, so here it is: thank you. My job is all about people, and I’m lucky to know you.',
          '{segmentOffer}',
        ],
      },
      {
        subject: 'Just to say thanks',
        paragraphs: [
          'I’m only writing to say thank you. Working for myself is a lot more fun with people like you around.',
          '{segmentOffer}',
        ],
      },
      {
        subject: 'A thank-you that’s overdue',
        paragraphs: [
          'It’s easy to rush from one thing to the next and forget what matters. So, thank you. I’m really glad our paths crossed.',
          '{segmentOffer}',
        ],
      },
    ],
    formal: [
      {
        subject: 'Thank you, {firstName}',
        paragraphs: [
          'I wanted to take a moment to thank you. My work is built on trust, and yours means a great deal to me.',
          '{segmentOffer}',
        ],
      },
      {
        subject: 'A word of thanks',
        paragraphs: [
          'I am writing simply to thank you. Relationships like ours are the best part of my work.',
          '{segmentOffer}',
        ],
      },
      {
        subject: 'With my sincere thanks',
        paragraphs: [
          'Busy weeks leave too little room for saying what matters. I am glad that our paths crossed, and I wanted to thank you.',
          '{segmentOffer}',
        ],
      },
    ],
  },
  meeting: {
    friendly: [
      {
        subject: 'Coffee soon, {firstName}?',
        paragraphs: [
          'Emails are fine, but nothing beats a real chat. Fancy a coffee in the next couple of weeks?',
          'Send me a day or two that work for you and I’ll work around you.',
        ],
      },
      {
        subject: 'Let’s catch up',
        paragraphs: [
          'I’m keeping some time free to see people properly, and I’d love you to be one of them.',
          'Coffee, lunch or just a call: pick whatever suits you and tell me when.',
        ],
      },
      {
        subject: 'Have you got half an hour?',
        paragraphs: [
          'I’d love to hear what you’re up to and what’s coming next for you.',
          'Have you got half an hour in the next few weeks? Name the time and the place.',
        ],
      },
    ],
    formal: [
      {
        subject: 'Shall we meet, {firstName}?',
        paragraphs: [
          'There is no substitute for a conversation in person. Would you have time for a coffee in the next two weeks?',
          'Simply reply with one or two dates that suit you, and I will arrange my diary around them.',
        ],
      },
      {
        subject: 'An invitation to catch up',
        paragraphs: [
          'I am setting aside time to see the people in my network, and I would be delighted to see you.',
          'A coffee, a lunch or a telephone call: please choose whichever is most convenient.',
        ],
      },
      {
        subject: 'Could you spare half an hour?',
        paragraphs: [
          'I would welcome the chance to hear your news and your plans for the months ahead.',
          'If you can spare half an hour, I will gladly meet you at a time and place of your choosing.',
        ],
      },
    ],
  },
  referral_request: {
    friendly: [
      {
        subject: 'A small favour, {firstName}?',
        paragraphs: [
          'In my job, nothing beats word of mouth. Do you know anyone who’s thinking of selling or buying?',
          'If so, just forward this email or pass on my number. I’ll take good care of them.',
          'Thanks a lot for keeping me in mind.',
        ],
      },
      {
        subject: 'Know anyone planning a move?',
        paragraphs: [
          'A new baby, a new job, children leaving home: friends hear about a move long before any agent does.',
          'If that sounds like someone you know, would you mention my name? I’ll give them honest advice and no pressure.',
        ],
      },
      {
        subject: 'A valuation for someone you know',
        paragraphs: [
          'Is a friend, colleague or neighbour wondering what their home is worth?',
          'Send them my way and I’ll happily give them an honest opinion, no strings attached.',
        ],
      },
    ],
    formal: [
      {
        subject: 'May I ask a small favour?',
        paragraphs: [
          'In my profession, nothing counts more than a personal recommendation. Do you know anyone who is thinking of selling or buying?',
          'If so, I would be grateful if you forwarded this email or passed on my details. They will be very well looked after.',
          'Thank you for keeping me in mind.',
        ],
      },
      {
        subject: 'Is someone you know planning a move?',
        paragraphs: [
          'A growing family, a new job, retirement: friends and family hear of a move long before any agent does.',
          'Should that be the case for someone you know, would you be kind enough to mention my name? They will receive honest advice, without any pressure.',
        ],
      },
      {
        subject: 'A valuation for someone you know',
        paragraphs: [
          'A friend, colleague or neighbour of yours may be wondering what their home is worth.',
          'I would be glad to give them a considered opinion, with no obligation. Please feel free to pass on my details.',
        ],
      },
    ],
  },
};

export const segmentOffers: TemplateCatalog['segmentOffers'] = {
  close: {
    friendly: 'And if I can ever help with anything, property or not, you know where I am.',
    formal: 'If I can ever help with anything, whether or not it concerns property, you need only ask.',
  },
  client: {
    friendly:
      'If you ever have a question about your home, or you’re curious about prices near you, just ask.',
    formal:
      'Should you have a question about your home, or wish to know how prices are moving in your area, I am always happy to help.',
  },
  partner: {
    friendly: 'Tell me what kind of client you’re looking for at the moment, and I’ll keep an ear out.',
    formal:
      'Do tell me which clients you are looking for at present, so that I can think of you when the occasion arises.',
  },
  prospect: {
    friendly:
      'Wherever you are with your property plans, I’m happy to talk them through, no strings attached.',
    formal:
      'Whatever stage your property plans have reached, I would be glad to discuss them, with no obligation.',
  },
  wider: {
    friendly: 'If a property question ever comes up, for you or someone close to you, I’m happy to help.',
    formal:
      'Should a property question ever arise, for you or for someone close to you, I would be glad to help.',
  },
  team: {
    friendly: 'If you could use a hand or a second opinion on a deal, my door is always open.',
    formal: 'If you would like support or a second opinion on a deal, I will gladly make time.',
  },
  recruitment: {
    friendly: 'If you’re curious about life as an independent agent, ask me anything.',
    formal:
      'If you have questions about working as an independent agent, I will gladly answer them in confidence.',
  },
};
