import type { simulator as english } from '../en/simulator';

export const simulator: typeof english = {};
