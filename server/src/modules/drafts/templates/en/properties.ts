import type { TemplateCatalog } from '../types.ts';

export const sellerUpdates: TemplateCatalog['sellerUpdates'] = {
  prospect: {
    friendly: [
      'have you had any more thoughts about selling {ownProperty}? I can pop round and give you an idea of its value, no strings attached.',
      'where are you with your plans for {ownProperty}? Happy to talk through price and timing whenever you like.',
      'if selling {ownProperty} is still on your mind, a valuation is the easiest first step. Shall we find a time?',
    ],
    formal: [
      'have you given further thought to selling {ownProperty}? I would be glad to visit and give you an opinion of its value, with no obligation.',
      'may I ask how your plans for {ownProperty} are progressing? I am available to discuss price and timing whenever it suits you.',
      'if you are still considering selling {ownProperty}, a valuation would give you a sound basis for your decision. Shall we arrange one?',
    ],
  },
  valuation: {
    friendly: [
      'any questions about the valuation of {ownProperty}? I’m happy to go through it all with you.',
      'shall we have a quick call about the valuation of {ownProperty}? I’d like to hear what you have in mind.',
      'a valuation is only useful with a plan to go with it. When could we talk about the next steps for {ownProperty}?',
    ],
    formal: [
      'do you have any questions about the valuation of {ownProperty}? I would be glad to go through it with you in detail.',
      'would you have a few minutes to discuss the valuation of {ownProperty}? I would like to be sure I understand your expectations.',
      'alongside the valuation, I would like to show you how I would go about selling {ownProperty}. When would be convenient?',
    ],
  },
  mandate: {
    friendly: [
      'I’d like to bring you up to date on the sale of {ownProperty}. When is a good time for a ten-minute call?',
      'shall we take stock of the sale of {ownProperty}? We can look at what’s working and what we could adjust.',
      'it’s time for our catch-up on {ownProperty}: where we stand and what comes next. Which day suits you?',
    ],
    formal: [
      'I would like to bring you up to date on the sale of {ownProperty}. When would a ten-minute call be convenient?',
      'I suggest we review the marketing of {ownProperty} together: what is working, and what we might adjust. Which day would suit you?',
      'it matters to me that you always know where the sale of {ownProperty} stands. Would you be free for a short review in the coming days?',
    ],
  },
  offer: {
    friendly: [
      'can we talk about the offer on {ownProperty}? Tell me when you’re free and I’ll call you.',
      'how are you feeling about the offer on {ownProperty}? If anything is unclear, let’s go through it together.',
      'there’s more to an offer than the price. Shall we take ten minutes to look at the terms and timing for {ownProperty}?',
    ],
    formal: [
      'I would like to discuss the offer on {ownProperty} with you. When may I call?',
      'do you have any questions about the offer on {ownProperty}? I would be glad to go through each point with you.',
      'the terms and timing of an offer matter as much as its price. Could we take ten minutes to review the one on {ownProperty}?',
    ],
  },
  agreement: {
    friendly: [
      'we’re on the home straight with {ownProperty}! Any questions before the final signing?',
      'shall we run through what’s left to do before the sale of {ownProperty} completes? It won’t take long.',
      'the wait before completion can feel long. If anything about the sale of {ownProperty} is on your mind, just call me.',
    ],
    formal: [
      'the sale of {ownProperty} is in its final stage. Do you have any questions ahead of the signing?',
      'I suggest we go over the remaining steps before the sale of {ownProperty} completes. When would suit you?',
      'I am here to help until the sale of {ownProperty} is complete. Please call me if any document or deadline is unclear.',
    ],
  },
};

export const propertyMatch: TemplateCatalog['propertyMatch'] = {
  friendly: [
    'I have something that made me think of your search: {listing}, at {price}. Want to come and see it?',
    'this one could be for you: {listing}, on at {price}. Shall I send you the details?',
    'how does {listing} at {price} sound? If you like the idea, tell me when you’re free for a viewing.',
  ],
  formal: [
    'I have a property that may suit your search: {listing}, at {price}. Would you like to arrange a viewing?',
    'with your search in mind, I would like to suggest {listing}, offered at {price}. May I send you the details?',
    'I am handling the sale of {listing}, at {price}, and I thought of you. If it is of interest, when would you be free to view it?',
  ],
};
