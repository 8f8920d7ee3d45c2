import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {useTranslation} from 'react-i18next';

import {MenuSheet} from '../../../components/MenuSheet';
import type {ProjectCard, UserSummary} from '../../../lib/api/generated';
import {useRequireSignIn} from '../../../lib/hooks/useRequireSignIn';
import {
  type PayloadSheetController,
  useSheet,
} from '../../../lib/hooks/useSheet';
import {BlockSheet, type BlockTarget} from './BlockSheet';
import {FlagSheet} from './FlagSheet';

export interface MenuSubject {
  user: UserSummary;
  project?: Pick<ProjectCard, 'id' | 'title'>;
}

interface CommunityMenuProps {
  controller: PayloadSheetController<MenuSubject>;
  onBlocked?: () => void;
}

/** The menu of another user or their project, with the sheets that it opens. */
export const CommunityMenu = ({controller, onBlocked}: CommunityMenuProps) => {
  const {t} = useTranslation();
  const requireSignIn = useRequireSignIn();
  const flagSheet = useSheet<{projectId: string}>();
  const blockSheet = useSheet<BlockTarget>();

  const renderMenu = ({user, project}: MenuSubject) => {
    const nickname = user.nickname ?? t('feed.knitter.unnamed');
    return (
      <MenuSheet
        controller={controller}
        title={project?.title ?? nickname}
        items={[
          project !== undefined && {
            title: t('feed.flag.action'),
            icon: faFlag,
            onPress: () =>
              requireSignIn(() => flagSheet.open({projectId: project.id})),
          },
          {
            title: t('feed.block.action', {nickname}),
            icon: faBan,
            isDestructive: true,
            onPress: () =>
              requireSignIn(() => blockSheet.open({userId: user.id, nickname})),
          },
        ]}
      />
    );
  };

  return (
    <>
      {controller.payload && renderMenu(controller.payload)}
      {flagSheet.payload && (
        <FlagSheet controller={flagSheet} {...flagSheet.payload} />
      )}
      {blockSheet.payload && (
        <BlockSheet
          controller={blockSheet}
          onBlocked={onBlocked}
          {...blockSheet.payload}
        />
      )}
    </>
  );
};
