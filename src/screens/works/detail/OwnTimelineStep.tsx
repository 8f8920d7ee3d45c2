import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import type {Step} from '../../../lib/domain/diary';
import {useAppSelector} from '../../../lib/hooks/store';
import {useDiaryWrite} from '../../../lib/hooks/useDiaryWrite';
import {retryStepPhoto} from '../../../lib/services/diaryWrites';
import {
  selectFailedPhotoIds,
  selectIsRecordPending,
} from '../../../lib/store/diarySelectors';
import {spacing} from '../../../styles/tokens';
import {TimelineStep, type TimelineStepProps} from './TimelineStep';
import {WaitingMark} from './WaitingMark';

interface OwnTimelineStepProps extends TimelineStepProps {
  onMenuPress: (step: Step) => void;
}

/** A timeline step with its sync state, failed photos and menu. */
export const OwnTimelineStep = memo(
  ({onMenuPress, ...stepProps}: OwnTimelineStepProps) => {
    const {t} = useTranslation();
    const {step} = stepProps;
    const saveWrite = useDiaryWrite();
    const isPending = useAppSelector(state =>
      selectIsRecordPending(state, step.id),
    );
    const failedPhotoIds = useAppSelector(state =>
      selectFailedPhotoIds(state, step.id),
    );

    const actions = (
      <>
        {isPending && <WaitingMark />}
        <IconButton
          icon={faEllipsis}
          iconSize={16}
          color="textMuted"
          label={t('works.step.options')}
          onPress={() => onMenuPress(step)}
          style={styles.menuButton}
        />
      </>
    );

    return (
      <TimelineStep
        {...stepProps}
        actions={actions}
        failedPhotoIds={failedPhotoIds}
        onPhotoRetry={photoId => saveWrite(retryStepPhoto(step, photoId))}
      />
    );
  },
);

const styles = StyleSheet.create({
  menuButton: {marginRight: -spacing.medium},
});
