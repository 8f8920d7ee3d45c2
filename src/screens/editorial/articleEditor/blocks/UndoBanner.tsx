import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../../components/Banner';

interface UndoBannerProps {
  /** The translated name of the deleted block or list item. */
  name: string;
  onUndo: () => void;
}

export const UndoBanner = ({name, onUndo}: UndoBannerProps) => {
  const {t} = useTranslation();

  return (
    <Banner
      icon={faRotateLeft}
      tone="primary"
      message={t('editorial.block.deleted', {name})}
      detail={t('editorial.block.undo')}
      onPress={onUndo}
    />
  );
};
