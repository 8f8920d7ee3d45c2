import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import compact from 'lodash/compact';

import type {SheetController} from '../lib/hooks/useSheet';
import {ListCard} from './Card';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

export interface MenuItem {
  title: string;
  icon: IconDefinition;
  isDestructive?: boolean;
  /** Called after the sheet has closed. */
  onPress: () => void;
}

interface MenuSheetProps {
  controller: SheetController;
  title?: string;
  items: (MenuItem | false)[];
}

export const MenuSheet = ({controller, title, items}: MenuSheetProps) => (
  <Sheet controller={controller} title={title}>
    <ListCard>
      {compact(items).map(({onPress, ...item}) => (
        <ListRow
          key={item.title}
          {...item}
          trailing={null}
          onPress={() => controller.close(onPress)}
        />
      ))}
    </ListCard>
  </Sheet>
);
