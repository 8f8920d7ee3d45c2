import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../../components/Chip';
import {
  getRepeatPosition,
  type PatternRepeat,
} from '../../../lib/domain/rowCounter';
import {useSheet} from '../../../lib/hooks/useSheet';
import {useStoredValue} from '../../../lib/hooks/useStoredValue';
import {getRepeatName} from '../../../lib/store/rowCounterSelectors';
import {RepeatSheet} from './RepeatSheet';

interface RepeatChipProps {
  projectId: string;
  rowNumber: number;
}

export const RepeatChip = ({projectId, rowNumber}: RepeatChipProps) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const [repeat, setRepeat] = useStoredValue<PatternRepeat>(
    getRepeatName(projectId),
  );

  const label = repeat
    ? t('diaryTools.repeat.position', {
        position: getRepeatPosition(repeat, rowNumber),
        length: repeat.length,
      })
    : t('diaryTools.repeat.add');

  return (
    <View style={styles.container}>
      <Chip icon={faRepeat} label={label} onPress={sheet.open} />
      {sheet.isOpen && (
        <RepeatSheet
          controller={sheet}
          repeat={repeat}
          rowNumber={rowNumber}
          onChange={setRepeat}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center'},
});
