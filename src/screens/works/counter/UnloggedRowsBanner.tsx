import {faHashtag} from '@fortawesome/free-solid-svg-icons/faHashtag';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/Banner';
import {sumCountedRows} from '../../../lib/domain/rowCounter';
import {useAppSelector} from '../../../lib/hooks/store';
import {selectRowCounter} from '../../../lib/store/rowCounterSelectors';
import {CountedDaysSheet} from './CountedDaysSheet';
import {useRowLogging} from './useRowLogging';

interface UnloggedRowsBannerProps {
  projectId: string;
}

/** Subscribes to the counter itself, so a tap does not render the rest of Project detail. */
export const UnloggedRowsBanner = ({projectId}: UnloggedRowsBannerProps) => {
  const {t} = useTranslation();
  const {days} = useAppSelector(state => selectRowCounter(state, projectId));
  const {daysSheet, startLogging} = useRowLogging(projectId, days);

  return (
    <>
      {days.length > 0 && (
        <Banner
          icon={faHashtag}
          tone="primary"
          message={t('diaryTools.counter.unloggedNotice', {
            count: sumCountedRows(days),
          })}
          detail={t('diaryTools.counter.log')}
          onPress={startLogging}
        />
      )}
      <CountedDaysSheet controller={daysSheet} projectId={projectId} />
    </>
  );
};
