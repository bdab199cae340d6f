import type { TemplateCatalog } from '../types.ts';

export const personalMessages: TemplateCatalog['personalMessages'] = {
  thanks: {
    friendly: [
      'I just wanted to say a proper thank you. It means a lot to have people like you around.',
      'I don’t say it often enough, so here it is: thank you. If I can ever do anything for you, just ask.',
      'just a quick message to say thanks. I’m really glad our paths crossed.',
    ],
    formal: [
      'I simply wanted to thank you for your trust. It means a great deal to me.',
      'a short note to say a sincere thank you. If I can ever be of help to you, please do not hesitate to ask.',
      'I wanted to take a moment to thank you. Relationships like ours are the best part of my work.',
    ],
  },
  introduction_thanks: {
    friendly: [
      'thank you so much for the introduction. Passing on my name is the best compliment you could pay me.',
      'I owe you a big thank you for putting my name forward. It really does make a difference. The next coffee is on me!',
      'thanks for thinking of me and making that introduction. If I can ever return the favour, just say.',
    ],
    formal: [
      'thank you very much for the introduction. A recommendation is the finest compliment in my profession, and I do not take it lightly.',
      'I wanted to thank you personally for passing on my name. Your trust means a great deal, and I will do all I can to deserve it.',
      'thank you for recommending me. If I can ever return the favour, it would be a pleasure.',
    ],
  },
  meeting: {
    friendly: [
      'fancy a coffee sometime soon? Tell me which day works for you and I’ll work around you.',
      'how about lunch next week? It would be good to have a proper catch-up.',
      'messages are fine, but a real chat is better. Have you got half an hour in the next few days?',
    ],
    formal: [
      'would you have time for a coffee in the coming days? Let me know what suits you and I will arrange my diary around it.',
      'I would be delighted to meet for lunch. Is there a day next week that would suit you?',
      'I would welcome the chance to talk in person. Could you spare half an hour, at a time and place of your choosing?',
    ],
  },
  referral_request: {
    friendly: [
      'a small favour to ask: do you know anyone who’s thinking of selling or buying? Feel free to pass on my number, I’ll take good care of them.',
      'in my job, nothing beats word of mouth. If you hear of someone planning a move, would you think of me?',
      'is anyone you know wondering what their home is worth? I’d happily give them an honest opinion, no strings attached.',
    ],
    formal: [
      'may I ask a small favour? If someone you know is thinking of selling or buying, I would be grateful if you passed on my details. They will be very well looked after.',
      'in my profession, nothing counts more than a personal recommendation. Should you hear of anyone planning a move, would you be kind enough to think of me?',
      'might anyone you know be wondering what their home is worth? I would be glad to give them an honest opinion, with no obligation.',
    ],
  },
  birthday: {
    friendly: [
      'happy birthday! I hope you have a wonderful day with the people you love.',
      'happy birthday! Here’s to a year full of good news, and to plenty of cake in the meantime.',
      'I couldn’t let your birthday go by without a message. Have a brilliant one!',
    ],
    formal: [
      'I wish you a very happy birthday, and a year of good health and happiness.',
      'many happy returns! I hope you have a lovely day in good company.',
      'my warmest wishes on your birthday. May the year ahead bring you everything you hope for.',
    ],
  },
};
