import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

import {useAppSelector} from '../../../lib/hooks/store';
import {selectDiaryEntry} from '../../../lib/store/diarySelectors';
import type {RootScreenProps} from '../../../navigation/types';
import {CommunityProjectDetail} from '../../feed/CommunityProjectDetail';
import {OwnProjectDetail} from './OwnProjectDetail';

/** Shows the user's own project from the diary on the device, and any other from the server. */
export const ProjectDetailScreen = ({
  route,
}: RootScreenProps<'ProjectDetail'>) => {
  const {projectId} = route.params;
  const isFocused = useIsFocused();
  const currentEntry = useAppSelector(state =>
    selectDiaryEntry(state, projectId),
  );
  const [entry, setEntry] = useState(currentEntry);

  // A deleted project stays visible while its screen slides away.
  if (entry !== currentEntry && (currentEntry || isFocused)) {
    setEntry(currentEntry);
  }

  return entry ? (
    <OwnProjectDetail key={projectId} entry={entry} />
  ) : (
    <CommunityProjectDetail projectId={projectId} />
  );
};
