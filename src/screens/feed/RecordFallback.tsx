import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import SearchIllustration from '../../../assets/illustrations/empty_search.svg';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadError} from '../../components/LoadError';
import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';
import {isNotFoundError} from '../../lib/api/errors';

interface RecordFallbackProps {
  recordName: 'project' | 'knitter';
  /** Undefined while the record loads. */
  error: unknown;
  skeleton: ReactNode;
  onRetry: () => void;
}

/** The screen of a record that is loading, could not be loaded, or may not be seen. */
export const RecordFallback = ({
  recordName,
  error,
  skeleton,
  onRetry,
}: RecordFallbackProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  const failure = isNotFoundError(error) ? (
    <EmptyState
      illustration={SearchIllustration}
      title={t(`feed.unavailable.${recordName}.title`)}
      message={t(`feed.unavailable.${recordName}.message`)}>
      <Button
        label={t('feed.unavailable.action')}
        variant="secondary"
        onPress={navigation.goBack}
      />
    </EmptyState>
  ) : (
    <LoadError onRetry={onRetry} />
  );

  return (
    <Screen>
      <NavigationHeader />
      {error ? failure : skeleton}
    </Screen>
  );
};
