import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import WorksIllustration from '../../../assets/illustrations/empty_works.svg';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadError} from '../../components/LoadError';
import {useAppDispatch, useAppSelector} from '../../lib/hooks/store';
import {selectHasDiaryLoaded} from '../../lib/store/diarySlice';
import {
  refreshRequested,
  selectIsServerUnreachable,
} from '../../lib/store/syncSlice';

interface EmptyDiaryProps {
  message: string;
  /** Shown until this device has fetched the diary once. */
  skeleton: ReactNode;
}

/** The loading, error or empty state of a screen that has no projects to show. */
export const EmptyDiary = ({message, skeleton}: EmptyDiaryProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasLoaded = useAppSelector(selectHasDiaryLoaded);
  const isOffline = useAppSelector(selectIsServerUnreachable);

  if (!hasLoaded) {
    return isOffline ? (
      <LoadError
        message={t('works.loadError')}
        onRetry={() => dispatch(refreshRequested())}
      />
    ) : (
      skeleton
    );
  }

  return (
    <EmptyState
      illustration={WorksIllustration}
      title={t('works.empty.title')}
      message={message}>
      <Button
        label={t('works.empty.action')}
        icon={faPlus}
        onPress={() => navigation.navigate('ProjectEditor', {})}
      />
    </EmptyState>
  );
};
