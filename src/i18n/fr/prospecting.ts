import type { prospecting as english } from '../en/prospecting';

export const prospecting: typeof english = {};
