import {useTranslation} from 'react-i18next';

import FlagsIllustration from '../../../../assets/illustrations/empty_flags.svg';
import {moderationApi} from '../../../lib/api/moderationApi';
import {ModerationList} from './ModerationList';
import {ReportedProjectCard} from './ReportedProjectCard';

export const ReportedProjects = () => {
  const {t} = useTranslation();
  const query = moderationApi.useGetFlaggedProjectPagesInfiniteQuery(
    undefined,
    {refetchOnMountOrArgChange: true},
  );

  return (
    <ModerationList
      query={query}
      card={ReportedProjectCard}
      getProjectId={item => item.project.id}
      emptyState={{
        illustration: FlagsIllustration,
        title: t('moderation.reported.empty.title'),
        message: t('moderation.reported.empty.message'),
      }}
    />
  );
};
