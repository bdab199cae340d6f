import type { buyers as english } from '../en/buyers';

export const buyers: typeof english = {};
