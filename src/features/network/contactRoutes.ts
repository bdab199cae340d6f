import { router } from 'expo-router';

export type FocusableField = 'name' | 'phoneE164' | 'email' | 'notes';

export function openContact(id: string): void {
  router.navigate(`/contacts/${id}`);
}

export function openContactEditor(id: string, focusedField?: FocusableField): void {
  router.navigate({ pathname: '/contacts/[id]/edit', params: { id, focusedField } });
}
