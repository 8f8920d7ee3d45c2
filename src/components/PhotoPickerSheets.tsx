import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useTranslation} from 'react-i18next';

import CameraIllustration from '../../assets/illustrations/camera_permission.svg';
import type {PhotoPickerController} from '../lib/hooks/usePhotoPicker';
import {usePlatform} from '../lib/platform/PlatformContext';
import {Button} from './Button';
import {IllustratedMessage} from './EmptyState';
import {MenuSheet} from './MenuSheet';
import {Sheet} from './Sheet';

interface PhotoPickerSheetsProps {
  picker: PhotoPickerController;
  /** Adds "Remove photo" to the source sheet. */
  onRemove?: () => void;
}

/** The choice of camera or library, and the explanation after access was denied. */
export const PhotoPickerSheets = ({
  picker: {pickFrom, sourceSheet, deniedSheet},
  onRemove,
}: PhotoPickerSheetsProps) => {
  const {t} = useTranslation();
  const {permissions} = usePlatform();
  const deniedSource = deniedSheet.payload ?? 'camera';
  const otherSource = deniedSource === 'camera' ? 'library' : 'camera';

  const deniedButtons = (
    <>
      <Button
        label={t('common.openSettings')}
        onPress={() => deniedSheet.close(() => permissions.openSettings())}
      />
      <Button
        label={t(`common.photos.source.${otherSource}`)}
        variant="secondary"
        onPress={() => deniedSheet.close(() => pickFrom(otherSource))}
      />
    </>
  );

  return (
    <>
      <MenuSheet
        controller={sourceSheet}
        items={[
          {
            title: t('common.photos.source.camera'),
            icon: faCamera,
            onPress: () => pickFrom('camera'),
          },
          {
            title: t('common.photos.source.library'),
            icon: faImages,
            onPress: () => pickFrom('library'),
          },
          onRemove !== undefined && {
            title: t('common.photos.remove'),
            icon: faTrash,
            isDestructive: true,
            onPress: onRemove,
          },
        ]}
      />
      <Sheet controller={deniedSheet} footer={deniedButtons}>
        <IllustratedMessage
          illustration={CameraIllustration}
          title={t(`common.photos.denied.${deniedSource}.title`)}
          message={t(`common.photos.denied.${deniedSource}.message`)}
        />
      </Sheet>
    </>
  );
};
