import { addDays } from '../../src/domain/dates.ts';
import type { UnsoldStage } from '../../src/domain/mutations/types.ts';
import { STAGES, type PropertyDetails } from '../../src/domain/records.ts';
import { POST_SALE_STEP_TITLES } from '../../src/domain/sequences.ts';
import type { AccountBuilder } from './AccountBuilder.ts';
import { completePastSteps } from './sequences.ts';

interface SaleSeed {
  daysAgo: number;
  commissionAmount: number;
}

export interface PropertySeed {
  details: PropertyDetails;
  sellerName: string;
  /** When the property entered each stage. */
  daysAgoByStage: { prospect: number } & Partial<Record<UnsoldStage, number>>;
  sale?: SaleSeed;
  /** Overrides the follow-up date that the last stage change scheduled. */
  followUpInDays?: number;
}

function addSale(builder: AccountBuilder, id: string, { daysAgo, commissionAmount }: SaleSeed): void {
  const sequenceId = builder.random.generateId();
  const taskIds = POST_SALE_STEP_TITLES.map(() => builder.random.generateId());
  builder.applyRequest(daysAgo, {
    type: 'property.markSold',
    input: { id, soldAt: builder.getDate(daysAgo), commissionAmount, sequenceId, taskIds },
  });
  completePastSteps(builder, sequenceId, 0);
}

export function addProperty(builder: AccountBuilder, seed: PropertySeed): void {
  const id = builder.random.generateId();
  builder.applyRequest(seed.daysAgoByStage.prospect, {
    type: 'property.create',
    input: { id, sellerId: builder.getContactId(seed.sellerName), stage: 'prospect', ...seed.details },
  });
  for (const stage of STAGES.filter((name) => name !== 'prospect' && name !== 'sold')) {
    const daysAgo = seed.daysAgoByStage[stage];
    if (daysAgo !== undefined)
      builder.applyRequest(daysAgo, { type: 'property.changeStage', input: { id, stage } });
  }
  if (seed.sale) addSale(builder, id, seed.sale);
  if (seed.followUpInDays !== undefined) {
    builder.applyRequest(0, {
      type: 'property.snooze',
      input: { id, dueAt: addDays(builder.today, seed.followUpInDays) },
    });
  }
}
