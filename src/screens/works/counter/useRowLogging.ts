import {useNavigation} from '@react-navigation/native';

import type {CountedDay} from '../../../lib/domain/rowCounter';
import {useSheet} from '../../../lib/hooks/useSheet';

/** Render `<CountedDaysSheet>` with the returned `daysSheet`, which opens if `days` has several dates. */
export const useRowLogging = (projectId: string, days: CountedDay[]) => {
  const navigation = useNavigation();
  const daysSheet = useSheet<CountedDay[]>();

  const startLogging = () => {
    if (days.length > 1) {
      daysSheet.open(days);
    } else {
      navigation.navigate('StepEditor', {projectId, date: days[0]?.date});
    }
  };

  return {daysSheet, startLogging};
};
