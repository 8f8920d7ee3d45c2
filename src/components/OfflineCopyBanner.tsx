import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../lib/hooks/useFormatters';
import {Banner} from './Banner';

interface OfflineCopyBannerProps {
  savedAt: string;
  onRetry: () => void;
}

/** Says that a screen shows stored content, and how old it is. */
export const OfflineCopyBanner = ({
  savedAt,
  onRetry,
}: OfflineCopyBannerProps) => {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();

  return (
    <Banner
      icon={faClockRotateLeft}
      message={t('common.offlineCopy', {age: formatRelativeTime(savedAt)})}
      detail={t('common.retry')}
      onPress={onRetry}
    />
  );
};
