import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePlatform} from '../platform/PlatformContext';
import type {PickerResult} from '../platform/types';
import {importPhoto} from '../services/photos';
import {useAppDispatch} from './store';
import {type PayloadSheetController, useSheet} from './useSheet';
import {useToast} from './useToast';

export type PhotoSource = 'camera' | 'library';

interface PhotoPickerOptions {
  maxCount?: number;
  /** Called once per photo, in order, with the id of its resized copy on the device. */
  onPick: (photoId: string) => void;
}

export interface PhotoPickerController {
  pickFrom: (source: PhotoSource) => Promise<void>;
  /** The number of picked photos that are still being resized. */
  importCount: number;
  /** Asks for the source, then picks. */
  sourceSheet: PayloadSheetController<void>;
  deniedSheet: PayloadSheetController<PhotoSource>;
}

/** Picks and imports photos. Render `<PhotoPickerSheets>` with the result. */
export const usePhotoPicker = ({
  maxCount = 1,
  onPick,
}: PhotoPickerOptions): PhotoPickerController => {
  const {t} = useTranslation();
  const {permissions, photoPicker} = usePlatform();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const sourceSheet = useSheet();
  const deniedSheet = useSheet<PhotoSource>();
  const [importCount, setImportCount] = useState(0);

  const launchPicker = async (source: PhotoSource): Promise<PickerResult> => {
    if (source === 'library') {
      return photoPicker.pickFromLibrary(maxCount);
    }
    return (await permissions.requestCamera())
      ? photoPicker.takePhoto()
      : 'denied';
  };

  // Sequential, because each full-size image takes tens of megabytes while it is decoded.
  const importPhotos = async (uris: string[]) => {
    setImportCount(count => count + uris.length);
    for (const uri of uris) {
      await dispatch(importPhoto(uri)).then(onPick, () =>
        showToast(t('common.photos.importFailed')),
      );
      setImportCount(count => count - 1);
    }
  };

  const pickFrom = async (source: PhotoSource) => {
    const result = await launchPicker(source).catch(() => null);
    if (result === null) {
      showToast(t(`common.photos.unavailable.${source}`));
    } else if (result === 'denied') {
      deniedSheet.open(source);
    } else {
      // Pickers before Android 13 do not enforce a selection limit.
      if (result.length > maxCount) {
        showToast(t('common.photos.selectionTruncated', {count: maxCount}));
      }
      await importPhotos(result.slice(0, maxCount));
    }
  };

  return {pickFrom, importCount, sourceSheet, deniedSheet};
};
