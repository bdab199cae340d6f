import type { contactImport as english } from '../en/contactImport';

export const contactImport: typeof english = {};
