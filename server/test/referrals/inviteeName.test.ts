import { expect, it } from 'vitest';
import { abbreviateInviteeName } from '../../src/modules/referrals/inviteeName.ts';

it.each([
  ['Julien Morel', 'Julien M.'],
  ['Marie Martin', 'Marie M.'],
  ['DUPONT Marie', 'Marie D.'],
  ['Mme Marie Dupont', 'Marie D.'],
  ['Jean-Éric de La Fontaine', 'Jean-Éric F.'],
  ['Julien', 'Julien'],
  ['Mme Dupont', null],
  ['julien.morel@example.org', null],
  ['', null],
])('abbreviates %j to %j', (displayName, expectedName) => {
  expect(abbreviateInviteeName(displayName)).toBe(expectedName);
});
