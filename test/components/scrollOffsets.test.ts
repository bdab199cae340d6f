import { calculateScrollOffset } from '@/components/scrollOffsets';

it('keeps the offset when the item is fully visible', () => {
  expect(calculateScrollOffset({ x: 140, width: 120 }, { x: 0, width: 360 })).toBe(0);
});

it('scrolls forward past an item that ends after the viewport', () => {
  expect(calculateScrollOffset({ x: 300, width: 100 }, { x: 0, width: 360 })).toBe(88);
});

it('scrolls back past an item that starts before the viewport', () => {
  expect(calculateScrollOffset({ x: 140, width: 120 }, { x: 200, width: 360 })).toBe(92);
});

it('scrolls to the start for the first item', () => {
  expect(calculateScrollOffset({ x: 16, width: 100 }, { x: 200, width: 360 })).toBe(0);
});
