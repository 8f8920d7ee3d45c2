import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/Chip';
import {useAppSelector} from '../../../lib/hooks/store';
import {useDiaryWrite} from '../../../lib/hooks/useDiaryWrite';
import {updateProject} from '../../../lib/services/diaryWrites';
import {selectDiaryEntry} from '../../../lib/store/diarySelectors';

interface CoverButtonProps {
  projectId: string;
  photoId: string;
}

/** Toggles whether a photo is the chosen cover. Renders nothing for another knitter's project. */
export const CoverButton = ({projectId, photoId}: CoverButtonProps) => {
  const {t} = useTranslation();
  const saveWrite = useDiaryWrite();
  const project = useAppSelector(
    state => selectDiaryEntry(state, projectId)?.project,
  );
  if (!project) {
    return null;
  }

  const isCover = project.coverPhotoId === photoId;
  return (
    <Chip
      role="checkbox"
      icon={isCover ? faCheck : faImage}
      label={t(isCover ? 'works.cover.chosen' : 'works.cover.use')}
      isSelected={isCover}
      onPress={() =>
        saveWrite(
          updateProject(projectId, {coverPhotoId: isCover ? null : photoId}),
        )
      }
    />
  );
};
