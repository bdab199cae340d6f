import type { TemplateCatalog } from '../types.ts';
import { checkInOpeners, checkIns } from './checkIns.ts';
import { emails, segmentOffers } from './emails.ts';
import { personalMessages } from './personalMessages.ts';
import { phrases } from './phrases.ts';
import { propertyMatch, sellerUpdates } from './properties.ts';
import { sequenceSteps } from './sequenceSteps.ts';

export const en: TemplateCatalog = {
  phrases,
  checkInOpeners,
  checkIns,
  personalMessages,
  sellerUpdates,
  propertyMatch,
  sequenceSteps,
  emails,
  segmentOffers,
};
