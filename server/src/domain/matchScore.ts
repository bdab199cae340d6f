import type { BuyerCriteria, PropertyDetails } from './records.ts';
import { normalizeText } from './text.ts';

function calculateBudgetPoints({ budgetMin, budgetMax }: BuyerCriteria, price: number): number {
  if (budgetMax === null || price < (budgetMin ?? 0)) return 0;
  if (price <= budgetMax) return 40;
  return price * 10 <= budgetMax * 11 ? 20 : 0;
}

export function calculateMatchScore(buyer: BuyerCriteria, property: PropertyDetails): number {
  const cityPoints =
    buyer.city !== null && normalizeText(buyer.city) === normalizeText(property.city) ? 25 : 0;
  const typePoints = buyer.type === property.type ? 20 : 0;
  const roomPoints = buyer.roomsMin !== null && property.rooms >= buyer.roomsMin ? 15 : 0;
  return calculateBudgetPoints(buyer, property.price) + cityPoints + typePoints + roomPoints;
}
