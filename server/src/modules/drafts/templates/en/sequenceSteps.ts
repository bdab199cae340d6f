import type { TemplateCatalog } from '../types.ts';

export const sequenceSteps: TemplateCatalog['sequenceSteps'] = {
  'postsale.satisfaction': {
    friendly: [
      'how are you doing now that the sale of {ownProperty} is behind you? I’d love your honest take on how it went.',
      'has the dust settled since the signing? If there are any loose ends, tell me and I’ll help sort them out.',
      'thanks again for trusting me with {ownProperty}. Is there anything I could have done better? You can be frank!',
    ],
    formal: [
      'now that the sale of {ownProperty} is complete, I wanted to make sure that everything went as you hoped. Your honest opinion would be very welcome.',
      'I hope all has gone well since the signing. If there are any questions or paperwork outstanding, I would be glad to help.',
      'thank you again for entrusting me with the sale of {ownProperty}. Is there anything I could have done better?',
    ],
  },
  'postsale.referral': {
    friendly: [
      'it was a real pleasure helping you sell {ownProperty}. If someone you know is thinking of moving, would you pass on my number?',
      'if you were happy with how the sale went, the nicest thank-you is a word to a friend. Does anyone come to mind?',
      'a sale often gives friends and neighbours ideas! If anyone asks you about yours, feel free to send them my way.',
    ],
    formal: [
      'it was a pleasure to handle the sale of {ownProperty}. If someone you know is considering a move, I would be grateful if you passed on my details.',
      'if you were satisfied with the sale, a recommendation would mean a great deal to me. Is anyone you know thinking of buying or selling?',
      'a sale often prompts questions from friends and neighbours. Should anyone ask about yours, I would be delighted to advise them with the same care.',
    ],
  },
  'postsale.anniversary': {
    friendly: [
      'a year already since we sold {ownProperty}! How has it been? I’d love to hear your news.',
      'can you believe it’s been a year since the signing? I hope the new chapter is everything you wanted.',
      'it’s a year since {ownProperty} sold, and it made me think of you. Fancy a coffee to mark the occasion?',
    ],
    formal: [
      'it is already a year since the sale of {ownProperty}. I hope it has been a happy one, and I would be glad to hear your news.',
      'a year has passed since the signing, and I wanted to thank you once more for your trust. How are you getting on?',
      'the first anniversary of the sale of {ownProperty} is a good occasion to send you my best wishes. Whatever your next plans, I would be glad to help.',
    ],
  },
  'prospecting.introduction': {
    friendly: [
      '{selfIntroduction}. I found your number on your listing. Would a few tips for your sale be useful? If you’d rather not hear from me, just reply STOP.',
      '{selfIntroduction}. Your number was on your listing, which caught my eye. I know you’re selling on your own, and I’m happy to answer any questions. Not for you? Reply STOP and I won’t write again.',
      '{selfIntroduction}. I got your number from your listing. Could we have a five-minute chat about your sale? If you’d prefer no more messages, just reply STOP.',
    ],
    formal: [
      '{selfIntroduction}. I found your number on your listing. May I send you some practical advice for your sale? If you would rather not hear from me, simply reply STOP.',
      '{selfIntroduction}. Your number was on your listing, which I read with interest. I respect your choice to sell privately, and would gladly answer any question. Reply STOP and I will not write again.',
      '{selfIntroduction}. I am writing to the number given on your listing. Would you have five minutes to tell me about your sale? To receive no further messages, simply reply STOP.',
    ],
  },
  'prospecting.checklist': {
    friendly: [
      'here’s what buyers usually ask for: title deed, energy and technical surveys, latest property tax bill, invoices for any works and, if it applies, the co-ownership papers. Shout if one is hard to find!',
      'a tip that can save you weeks: get the paperwork ready before the first offer. That means the title deed, surveys, property tax bill, invoices for works and any co-ownership papers. Want a hand?',
      'a quick checklist for your sale:\n- title deed\n- energy and technical surveys\n- latest property tax bill\n- invoices for any works\n- co-ownership papers, if any\nAny questions, just ask.',
    ],
    formal: [
      'here are the documents that buyers usually request: the title deed, energy and technical surveys, the latest property tax bill, invoices for any works and, where relevant, the co-ownership papers. I can tell you how to obtain any that are missing.',
      'having the paperwork ready can save weeks once you have an offer. You will need the title deed, the surveys, the property tax bill, invoices for works and any co-ownership papers. I would be glad to check yours.',
      'in case it is useful, here is a checklist for your sale:\n- title deed\n- energy and technical surveys\n- latest property tax bill\n- invoices for any works\n- co-ownership papers, if any\nI am happy to answer any question.',
    ],
  },
  'prospecting.firstWeek': {
    friendly: [
      'how has this past week gone for your sale? Plenty of calls, and any serious viewings?',
      'any bites on your listing this week? Tell me what people are saying and I’ll tell you what I make of it.',
      'the early days of a listing say a lot. Are you getting the calls you hoped for?',
    ],
    formal: [
      'how has the past week gone for your sale? Have the enquiries led to serious viewings?',
      'have you had much response to your listing this week? If you would like to share the feedback, I will gladly tell you what I make of it.',
      'the early response to a listing is very telling. Is it in line with what you hoped for?',
    ],
  },
  'prospecting.valuation': {
    friendly: [
      'would a second opinion on your price help? I can do a free valuation, and it’s yours to keep whatever you decide.',
      'curious how your price compares with recent sales nearby? I can come round and work it out with you, free of charge.',
      'a solid valuation is your best argument when a buyer starts to haggle. I’d happily do one for free. Which day suits you?',
    ],
    formal: [
      'would a second opinion on your price be useful? I would be glad to offer you a free valuation, with no obligation.',
      'would you like to know how your price compares with recent sales nearby? I can prepare a free valuation after a short visit.',
      'a well-supported valuation is your best argument in a negotiation. I would be pleased to prepare one free of charge. Which day would suit you?',
    ],
  },
  'prospecting.firstMonth': {
    friendly: [
      'a month on, how is the sale going? If it’s slower than you hoped, I can suggest two or three things to try.',
      'one month in is a good time to take stock: calls, viewings, offers. Want to go over them together?',
      'are you still looking for your buyer? After a month, new photos or a fresh description can make a real difference. Happy to take a look.',
    ],
    formal: [
      'a month on, how is your sale progressing? If it is slower than you hoped, I can suggest two or three adjustments.',
      'after a month, it is worth taking stock of enquiries, viewings and offers. Would you like to review them together?',
      'are you still looking for a buyer? After a month, new photographs or a revised description can renew interest. I would gladly give you my opinion.',
    ],
  },
  'prospecting.plan': {
    friendly: [
      'if you’re still selling after these two months, I’d like to show you how I’d relaunch your listing: price, presentation and the buyers to aim for. Have you got half an hour?',
      'two months of calls and viewings is a lot to handle alone. Shall I put together a plan for your sale? You’re free to take it or leave it.',
      'still on the market? Give me half an hour and I’ll walk you through what I’d do over the next 30 days.',
    ],
    formal: [
      'if your property is still for sale, I would like to present a plan to relaunch it: price, presentation and the buyers to aim for. Could you spare half an hour?',
      'managing a sale alone for two months takes a great deal of time. May I prepare a marketing plan for you? You would be entirely free to decline it.',
      'is your property still on the market? In half an hour, I could show you precisely what I would do over the next 30 days.',
    ],
  },
  'prospecting.lastRequest': {
    friendly: [
      'this is my last message, promise! If you’ve sold, congratulations. If not, shall we talk about how I could help?',
      'I don’t want to pester you, so I’ll stop here. If you’d like a hand with your sale, now or later, one message is all it takes.',
      'three months on, I’ll ask one last time: would you like me to take the sale off your hands? Either way, I wish you all the best with it.',
    ],
    formal: [
      'this will be my last message. If you have sold, my congratulations. If not, would you like to discuss how I could help?',
      'I do not wish to impose, so I will not write again. Should you want support with your sale, now or later, I would be glad to hear from you.',
      'three months on, may I ask one last time whether you would like to entrust me with your sale? Whatever you decide, I wish you every success.',
    ],
  },
};
