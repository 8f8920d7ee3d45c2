import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';

interface RetryCardProps {
  title: string;
  onRetry: () => void;
}

/** Replaces a section of Me whose request failed. */
export const RetryCard = ({title, onRetry}: RetryCardProps) => {
  const {t} = useTranslation();

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={faRotateRight} />}
        title={title}
        subtitle={t('me.retry')}
        trailing={null}
        onPress={onRetry}
      />
    </Card>
  );
};
