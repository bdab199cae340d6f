import { useState, type ReactNode } from 'react';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ChipGroup } from '@/components/Chips';
import { Field } from '@/components/forms/Field';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import type { Tone } from '@/theme/colors';
import type { FakeControl } from './fakeControls';
import { generateSubject, type TestAccount, type TestLogin } from './testAccounts';

const SEEDED_ACCOUNTS: Record<string, { badge: string; caption: string; tone: Tone }> = {
  established: { badge: 'Pro', caption: 'Established, every module in use', tone: 'emerald' },
  free: { badge: 'Free', caption: 'One contact below the limit', tone: 'sky' },
  downgraded: { badge: 'Downgraded', caption: 'Over the free limit', tone: 'amber' },
  unlimited: { badge: 'Unlimited', caption: 'No monthly caps', tone: 'violet' },
};

function AccountRow({ account, onPress }: { account: TestAccount; onPress: () => void }): ReactNode {
  const description = SEEDED_ACCOUNTS[account.subject];
  return (
    <ListRow
      title={account.displayName || 'Not onboarded yet'}
      caption={description?.caption ?? account.subject}
      lineCount={1}
      leading={<Avatar name={account.displayName} tone={description?.tone ?? 'slate'} size={40} />}
      trailing={description && <Badge label={description.badge} tone={description.tone} />}
      onPress={onPress}
    />
  );
}

function FakeControlField({ control }: { control: FakeControl }): ReactNode {
  const [value, setValue] = useState(control.getValue);

  function handleChange(newValue: string): void {
    control.setValue(newValue);
    setValue(newValue);
  }

  return (
    <Field label={control.label}>
      <ChipGroup options={control.options} value={value} onChange={handleChange} />
    </Field>
  );
}

interface TestLoginSheetProps {
  accounts: readonly TestAccount[];
  controls: readonly FakeControl[];
  onClose: (login?: TestLogin) => void;
}

export function TestLoginSheet({ accounts, controls, onClose }: TestLoginSheetProps): ReactNode {
  return (
    <>
      <SheetHeader
        title="Test logins"
        subtitle="Only in development builds."
        trailing={<IconButton icon="close" label="Close" onPress={() => onClose()} />}
      />
      <Row gap={8}>
        <Button flex={1} label="New agent" onPress={() => onClose({ subject: generateSubject('agent') })} />
        <Button
          flex={1}
          variant="soft"
          label="New free agent"
          onPress={() => onClose({ subject: generateSubject('free-agent'), endsTrial: true })}
        />
      </Row>
      <ListCard>
        {accounts.map((account) => (
          <AccountRow
            key={account.subject}
            account={account}
            onPress={() => onClose({ subject: account.subject })}
          />
        ))}
      </ListCard>
      {controls.map((control) => (
        <FakeControlField key={control.label} control={control} />
      ))}
    </>
  );
}
