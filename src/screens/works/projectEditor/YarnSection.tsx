import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import type {Yarn} from '../../../lib/domain/diary';
import {useSheet} from '../../../lib/hooks/useSheet';
import {YarnRow} from '../YarnRow';
import {FormSection} from './FormSection';
import {PROJECT_LIMITS, type ProjectSectionProps} from './projectForm';
import {YarnSheet} from './YarnSheet';

export const YarnSection = ({form: {control}}: ProjectSectionProps) => {
  const {t} = useTranslation();
  const {value: yarns, onChange: setYarns} = useController({
    control,
    name: 'yarns',
  }).field;
  // The payload is the index of the edited yarn; `yarns.length` adds one.
  const sheet = useSheet<number>();
  const editedIndex = sheet.payload;

  const replaceYarn = (index: number, replacements: Yarn[]) =>
    setYarns([
      ...yarns.slice(0, index),
      ...replacements,
      ...yarns.slice(index + 1),
    ]);

  return (
    <FormSection title={t('knitting.yarn')}>
      <ListCard>
        {yarns.map((yarn, index) => (
          <YarnRow key={index} yarn={yarn} onPress={() => sheet.open(index)} />
        ))}
        {yarns.length < PROJECT_LIMITS.yarns.maxItems ? (
          <Button
            label={t('works.yarn.add')}
            icon={faPlus}
            variant="text"
            onPress={() => sheet.open(yarns.length)}
            style={styles.addButton}
          />
        ) : (
          <ListRow title={t('works.yarn.limit', PROJECT_LIMITS.yarns)} />
        )}
      </ListCard>
      {editedIndex !== undefined && (
        <YarnSheet
          controller={sheet}
          yarn={yarns[editedIndex]}
          onSave={yarn => replaceYarn(editedIndex, [yarn])}
          onRemove={() => replaceYarn(editedIndex, [])}
        />
      )}
    </FormSection>
  );
};

const styles = StyleSheet.create({
  addButton: {justifyContent: 'flex-start', paddingHorizontal: 14},
});
