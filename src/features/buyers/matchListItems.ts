import { isOverBudget, omitDismissedMatches, type ScoredMatch } from '@domain/matches';

export type MatchListItem =
  | { type: 'match'; match: ScoredMatch }
  | { type: 'allDismissedNotice' }
  | { type: 'overBudgetHeading' }
  | { type: 'dismissedToggle'; dismissedCount: number };

function buildMatchItems(matches: readonly ScoredMatch[]): MatchListItem[] {
  return matches.map((match) => ({ type: 'match', match }));
}

/** Orders the Matches tab: affordable properties, then those over budget, then the dismissed ones. */
export function buildMatchListItems(
  matches: readonly ScoredMatch[],
  isShowingDismissed: boolean,
): MatchListItem[] {
  const activeMatches = omitDismissedMatches(matches);
  const overBudgetMatches = activeMatches.filter(isOverBudget);
  const dismissedMatches = matches.filter((match) => match.isDismissed);

  const items = buildMatchItems(activeMatches.filter((match) => !isOverBudget(match)));
  if (overBudgetMatches.length > 0)
    items.push({ type: 'overBudgetHeading' }, ...buildMatchItems(overBudgetMatches));
  if (dismissedMatches.length === 0) return items;

  if (activeMatches.length === 0) items.push({ type: 'allDismissedNotice' });
  items.push({ type: 'dismissedToggle', dismissedCount: dismissedMatches.length });
  return isShowingDismissed ? [...items, ...buildMatchItems(dismissedMatches)] : items;
}
