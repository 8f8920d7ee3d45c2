import {faArrowTrendUp} from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import {faHeart} from '@fortawesome/free-solid-svg-icons/faHeart';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import type {SheetController} from '../../lib/hooks/useSheet';

interface CountingSheetProps {
  controller: SheetController;
}

const TOPICS = [
  {name: 'projects', icon: faHeart},
  {name: 'yarns', icon: faTag},
  {name: 'movement', icon: faArrowTrendUp},
  {name: 'privacy', icon: faLock},
] as const;

export const CountingSheet = ({controller}: CountingSheetProps) => {
  const {t} = useTranslation();

  return (
    <Sheet controller={controller} title={t('explore.method.title')}>
      <ListCard>
        {TOPICS.map(({name, icon}) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`explore.method.${name}.title`)}
            subtitle={t(`explore.method.${name}.message`)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
};
