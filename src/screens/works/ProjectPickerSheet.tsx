import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import sortBy from 'lodash/sortBy';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../components/Card';
import {IconTile, TILE_STYLE} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {ProjectCover} from '../../components/ProjectCover';
import {Sheet} from '../../components/Sheet';
import {getCoverPhotoId} from '../../lib/domain/diary';
import {useAppSelector} from '../../lib/hooks/store';
import type {SheetController} from '../../lib/hooks/useSheet';
import {selectOwnProjects} from '../../lib/store/diarySelectors';

interface ProjectPickerSheetProps {
  controller: SheetController;
  /** Called after the sheet has closed. */
  onSelect: (projectId: string) => void;
  /** Adds a "New project" row. */
  onCreate?: () => void;
}

/** Asks which project a step belongs to. Projects in progress come first. */
export const ProjectPickerSheet = ({
  controller,
  onSelect,
  onCreate,
}: ProjectPickerSheetProps) => {
  const {t} = useTranslation();
  const projects = sortBy(
    useAppSelector(selectOwnProjects),
    project => project.status !== 'in_progress',
  );

  return (
    <Sheet controller={controller} title={t('works.step.chooseProject')}>
      <ListCard>
        {onCreate && (
          <ListRow
            leading={<IconTile icon={faPlus} />}
            title={t('works.newProject')}
            onPress={() => controller.close(onCreate)}
          />
        )}
        {projects.map(project => (
          <ListRow
            key={project.id}
            leading={
              <ProjectCover
                photoId={getCoverPhotoId(project)}
                yarns={project.yarns}
                displayWidth={TILE_STYLE.width}
                style={TILE_STYLE}
              />
            }
            title={project.title}
            subtitle={t(`knitting.status.${project.status}`)}
            onPress={() => controller.close(() => onSelect(project.id))}
          />
        ))}
      </ListCard>
    </Sheet>
  );
};
