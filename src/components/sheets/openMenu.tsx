import type { Tone } from '@/theme/colors';
import { ListCard } from '../Card';
import { CheckCircle } from '../CheckCircle';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SheetHeader } from './SheetHeader';
import { openSheet } from './sheetStore';

export interface MenuItem {
  label: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Set it on every item to make the menu a single choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  /** Runs after the menu has closed. */
  onSelect: () => unknown;
}

interface Menu {
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

export async function openMenu({ title, subtitle, items }: Menu): Promise<void> {
  const selectedItem = await openSheet<MenuItem>((closeSheet) => (
    <>
      <SheetHeader title={title} subtitle={subtitle} />
      <ListCard>
        {items.map((item) => (
          <ListRow
            key={item.label}
            role={item.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={item.isSelected}
            title={item.label}
            titleColor={item.isDestructive ? 'red' : 'text'}
            caption={item.caption}
            leading={
              item.icon && (
                <IconTile icon={item.icon} tone={item.isDestructive ? 'red' : item.tone} size={34} />
              )
            }
            trailing={item.isSelected && <CheckCircle isChecked size={22} />}
            onPress={() => closeSheet(item)}
          />
        ))}
      </ListCard>
    </>
  ));
  await selectedItem?.onSelect();
}
