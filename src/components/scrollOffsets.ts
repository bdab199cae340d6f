/** How much of the neighbouring item shows beside one that is scrolled into view. */
const SCROLL_MARGIN = 48;

interface HorizontalRange {
  x: number;
  width: number;
}

/** Returns the scroll offset nearest to `viewport.x` at which `item` is fully visible. */
export function calculateScrollOffset(item: HorizontalRange, viewport: HorizontalRange): number {
  if (item.x < viewport.x) return Math.max(0, item.x - SCROLL_MARGIN);
  const overflowWidth = item.x + item.width - (viewport.x + viewport.width);
  return overflowWidth > 0 ? viewport.x + overflowWidth + SCROLL_MARGIN : viewport.x;
}
