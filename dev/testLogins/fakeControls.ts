import type { ChipOption } from '@/components/Chips';
import type { Services } from '@/services/services';
import { FakeAddressBook } from '../fakes/FakeAddressBook';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakeReminders } from '../fakes/FakeReminders';

/** One setting of a fake service. */
export interface FakeControl {
  label: string;
  options: readonly ChipOption<string>[];
  getValue: () => string;
  setValue: (value: string) => void;
}

function createControl<Fake extends object, Property extends keyof Fake>(
  label: string,
  fake: Fake,
  property: Property,
  options: readonly ChipOption<Fake[Property] & string>[],
): FakeControl {
  return {
    label,
    options,
    getValue: () => String(fake[property]),
    setValue: (value) => Object.assign(fake, { [property]: value }),
  };
}

/** A phone keeps its real address book and reminders, so it has no control for them. */
export function listFakeControls({
  billing,
  addressBook,
  reminders,
}: Omit<Services, 'identityProvider'>): FakeControl[] {
  return [
    billing instanceof FakeBilling &&
      createControl('Purchases', billing, 'purchaseOutcome', [
        { value: 'succeed', label: 'Succeed' },
        { value: 'cancel', label: 'Cancel' },
        { value: 'fail', label: 'Fail' },
        { value: 'unavailable', label: 'Unavailable' },
      ]),
    addressBook instanceof FakeAddressBook &&
      createControl('Contacts permission', addressBook, 'permission', [
        { value: 'undetermined', label: 'Ask' },
        { value: 'granted', label: 'Granted' },
        { value: 'limited', label: 'Limited' },
        { value: 'blocked', label: 'Denied' },
      ]),
    reminders instanceof FakeReminders &&
      createControl('Answer to the notifications prompt', reminders, 'permissionOutcome', [
        { value: 'granted', label: 'Allow' },
        { value: 'denied', label: 'Refuse' },
      ]),
  ].filter((control) => control !== false);
}
