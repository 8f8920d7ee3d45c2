import {useTranslation} from 'react-i18next';

import FlagsIllustration from '../../../../assets/illustrations/empty_flags.svg';
import {moderationApi} from '../../../lib/api/moderationApi';
import {HiddenProjectCard} from './HiddenProjectCard';
import {ModerationList} from './ModerationList';

export const HiddenProjects = () => {
  const {t} = useTranslation();
  const query = moderationApi.useGetHiddenProjectPagesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  return (
    <ModerationList
      query={query}
      card={HiddenProjectCard}
      getProjectId={project => project.id}
      emptyState={{
        illustration: FlagsIllustration,
        title: t('moderation.hidden.empty.title'),
        message: t('moderation.hidden.empty.message'),
      }}
    />
  );
};
