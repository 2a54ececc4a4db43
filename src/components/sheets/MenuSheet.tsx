import type { ReactElement } from 'react';

import { useSheets } from '../../contexts/SheetContext';
import { Stack } from '../Layout';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from './Sheet';

export type MenuItem = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone'
> &
  (
    | { /** Runs once the menu has closed. */ onSelect: () => void }
    | { /** Replaces the menu. */ sheet: ReactElement }
  );

interface MenuSheetProps {
  title: string;
  message?: string;
  /** An entry of `false` is omitted. */
  items: (MenuItem | false)[];
}

export function MenuSheet({ title, message, items }: MenuSheetProps) {
  const { openSheet, runAfterClosing } = useSheets();
  const visibleItems = items.filter(item => item !== false);
  return (
    <Sheet title={title} message={message}>
      <Stack>
        {visibleItems.map((item, index) => (
          <ListRow
            key={item.title}
            title={item.title}
            subtitle={item.subtitle}
            icon={item.icon}
            tone={item.tone}
            hasDivider={index < visibleItems.length - 1}
            onPress={() =>
              'sheet' in item
                ? openSheet(item.sheet)
                : runAfterClosing(item.onSelect)
            }
          />
        ))}
      </Stack>
    </Sheet>
  );
}
