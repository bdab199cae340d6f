import { getFirstName, getInitials } from '../../domain/names.ts';

/** Returns all that an inviter may see of a name, such as `Julien M.`, or null when it has no first name. */
export function abbreviateInviteeName(displayName: string): string | null {
  const firstName = getFirstName(displayName);
  // For `Mme Dupont`, getFirstName returns both words, which would disclose the surname.
  if (firstName === null || firstName.includes(' ')) return null;
  const [surnameInitial] = getInitials(displayName).replace(getInitials(firstName), '');
  return surnameInitial === undefined ? firstName : `${firstName} ${surnameInitial}.`;
}
