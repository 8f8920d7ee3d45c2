import {useTranslation} from 'react-i18next';

import SearchIllustration from '../../../../assets/illustrations/empty_search.svg';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';
import {useAppSelector} from '../../../lib/hooks/store';
import {selectDiaryEntry} from '../../../lib/store/diarySelectors';
import type {RootScreenProps} from '../../../navigation/types';
import {useOpenTab} from '../../../navigation/useOpenTab';
import {RowCounter} from './RowCounter';

export const RowCounterScreen = ({route}: RootScreenProps<'RowCounter'>) => {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  // Undefined once another device has deleted the project.
  const project = useAppSelector(
    state => selectDiaryEntry(state, route.params.projectId)?.project,
  );

  return (
    <Screen>
      <NavigationHeader title={project?.title} />
      {project ? (
        <RowCounter project={project} />
      ) : (
        <EmptyState
          illustration={SearchIllustration}
          title={t('diaryTools.counter.projectDeleted')}>
          <Button
            label={t('works.noMatch.showAll')}
            onPress={() => openTab({screen: 'Works'})}
          />
        </EmptyState>
      )}
    </Screen>
  );
};
