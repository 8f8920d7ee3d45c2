import {useTranslation} from 'react-i18next';

import FlagsIllustration from '../../../../assets/illustrations/empty_flags.svg';
import {moderationApi} from '../../../lib/api/moderationApi';
import {ModerationList} from './ModerationList';
import {FlaggedProjectCard} from './FlaggedProjectCard';

export const FlaggedProjects = () => {
  const {t} = useTranslation();
  const query = moderationApi.useGetFlaggedProjectPagesInfiniteQuery(
    undefined,
    {refetchOnMountOrArgChange: true},
  );

  return (
    <ModerationList
      query={query}
      card={FlaggedProjectCard}
      getProjectId={item => item.project.id}
      emptyState={{
        illustration: FlagsIllustration,
        title: t('moderation.reported.empty.title'),
        message: t('moderation.reported.empty.message'),
      }}
    />
  );
};
