import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useTranslation} from 'react-i18next';

import LoadErrorIllustration from '../../assets/illustrations/load_error.svg';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface LoadErrorProps {
  message?: string;
  onRetry: () => void;
}

export const LoadError = ({message, onRetry}: LoadErrorProps) => {
  const {t} = useTranslation();

  return (
    <EmptyState
      illustration={LoadErrorIllustration}
      title={t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}>
      <Button
        label={t('common.retry')}
        icon={faRotateRight}
        onPress={onRetry}
      />
    </EmptyState>
  );
};
