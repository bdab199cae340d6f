import { countBySegment } from '@/features/contacts/segmentCounts';

it('counts the items of each segment', () => {
  const items = ['client', 'team', 'client'].map((segment) => ({ segment }));

  expect(countBySegment(items)).toEqual({ client: 2, team: 1 });
});
