import {useRef} from 'react';

import {
  type PhotoPickerController,
  usePhotoPicker,
} from '../../../lib/hooks/usePhotoPicker';

type PickHandler = (photoId: string) => void;

export interface ArticlePhotoPicker extends PhotoPickerController {
  pickPhoto: (onPick: PickHandler) => void;
}

/** One picker for the cover and every image block, so that Save can wait for its import. */
export const useArticlePhotoPicker = (): ArticlePhotoPicker => {
  const onPickRef = useRef<PickHandler>(undefined);
  const picker = usePhotoPicker({
    onPick: photoId => onPickRef.current?.(photoId),
  });

  const pickPhoto = (onPick: PickHandler) => {
    onPickRef.current = onPick;
    picker.sourceSheet.open();
  };

  return {...picker, pickPhoto};
};
