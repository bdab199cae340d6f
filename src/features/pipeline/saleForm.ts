import { t } from 'i18next';
import { z } from 'zod';
import { createAmountSchema } from '@/components/forms/fieldSchemas';
import { buildContactSelectionRequests, type ContactSelection } from '@/features/contacts/contactSelection';
import { createId } from '@/utils/ids';
import type { CalendarDate } from '@domain/dates';
import type { MutationRequest } from '@domain/mutations/types';
import { POST_SALE_STEP_TITLES } from '@domain/sequences';

export interface Sale {
  soldAt: CalendarDate;
  commissionAmount: number;
  /** The seller chosen for a property that has none. */
  newSeller: ContactSelection | null;
}

type SaleFormInput = Omit<Sale, 'commissionAmount'> & { commissionAmount: string };

export function createSaleSchema(isSellerRequired: boolean): z.ZodType<Sale, SaleFormInput> {
  return z.object({
    soldAt: z.iso.date(),
    commissionAmount: createAmountSchema(0),
    newSeller: z.custom<ContactSelection | null>().refine((seller) => seller !== null || !isSellerRequired, {
      error: () => t('pipeline.sale.sellerRequired'),
    }),
  });
}

export function buildSaleRequests(
  propertyId: string,
  { newSeller, ...sale }: Sale,
  today: CalendarDate,
): MutationRequest[] {
  const requests = buildContactSelectionRequests(newSeller, today);
  if (newSeller)
    requests.push({
      type: 'property.update',
      input: { id: propertyId, changes: { sellerId: newSeller.id } },
    });
  const taskIds = POST_SALE_STEP_TITLES.map(() => createId());
  requests.push({
    type: 'property.markSold',
    input: { id: propertyId, ...sale, sequenceId: createId(), taskIds },
  });
  return requests;
}
