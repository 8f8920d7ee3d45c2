import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import WelcomeIllustration from '../../../../assets/illustrations/welcome.svg';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {LoadError} from '../../../components/LoadError';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';
import {SignInInvitation} from '../../../components/SignInInvitation';
import {isNotFoundError, toApiError} from '../../../lib/api/errors';
import {
  REPORT_COPY_PREFIX,
  useGetReportQuery,
} from '../../../lib/api/reportsApi';
import {useAppSelector} from '../../../lib/hooks/store';
import {useOfflineData} from '../../../lib/hooks/useOfflineData';
import {selectIsSignedIn} from '../../../lib/store/sessionSlice';
import type {RootScreenProps} from '../../../navigation/types';
import {ReportContent} from './ReportContent';
import {ReportSkeleton} from './ReportSkeletons';

interface PlainScreenProps {
  children: ReactNode;
}

interface OwnReportProps {
  weekStart: string;
}

const PlainScreen = ({children}: PlainScreenProps) => {
  const {t} = useTranslation();

  return (
    <Screen>
      <NavigationHeader title={t('reports.title')} />
      {children}
    </Screen>
  );
};

const OwnReport = ({weekStart}: OwnReportProps) => {
  const {t} = useTranslation();
  const query = useGetReportQuery(
    {weekStart},
    {refetchOnMountOrArgChange: true},
  );
  const {
    data: report,
    savedAt,
    hasFailed,
  } = useOfflineData(REPORT_COPY_PREFIX + weekStart, query.currentData, query);
  const {error, refetch} = query;

  if (report) {
    return (
      <ReportContent report={report} savedAt={savedAt} onRetry={refetch} />
    );
  }
  if (!hasFailed) {
    return (
      <PlainScreen>
        <ReportSkeleton />
      </PlainScreen>
    );
  }

  const isMissing =
    isNotFoundError(error) || toApiError(error).code === 'invalid_request';
  return (
    <PlainScreen>
      {isMissing ? (
        <EmptyState
          illustration={WelcomeIllustration}
          title={t('reports.missing.title')}
          message={t('reports.missing.message')}>
          <Button
            label={t('reports.missing.retry')}
            icon={faRotateRight}
            onPress={refetch}
          />
        </EmptyState>
      ) : (
        <LoadError onRetry={refetch} />
      )}
    </PlainScreen>
  );
};

export const ReportScreen = ({route}: RootScreenProps<'Report'>) => {
  const {t} = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  // A link can hold any text, and the value becomes a segment of the request's path.
  const weekStart = encodeURIComponent(route.params.weekStart);

  return isSignedIn ? (
    <OwnReport key={weekStart} weekStart={weekStart} />
  ) : (
    <PlainScreen>
      <SignInInvitation
        illustration={WelcomeIllustration}
        title={t('reports.visitor.title')}
        message={t('reports.visitor.message')}
      />
    </PlainScreen>
  );
};
