import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {ChipGroup} from '../../../components/ChipGroup';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {useSheet} from '../../../lib/hooks/useSheet';
import {FormSection} from './FormSection';
import {NeedleSheet} from './NeedleSheet';
import {PROJECT_LIMITS, type ProjectSectionProps} from './projectForm';

export const NeedleSection = ({form: {control}}: ProjectSectionProps) => {
  const {t} = useTranslation();
  const {formatNeedle} = useFormatters();
  const {value: needles, onChange: setNeedles} = useController({
    control,
    name: 'needles',
  }).field;
  const sheet = useSheet();
  const isFull = needles.length >= PROJECT_LIMITS.needles.maxItems;

  return (
    <FormSection title={t('knitting.needles')}>
      <ChipGroup>
        {needles.map((needle, index) => (
          <Chip
            key={index}
            label={formatNeedle(needle)}
            trailingIcon={faXmark}
            accessibilityLabel={t('common.removeItem', {
              label: formatNeedle(needle),
            })}
            onPress={() =>
              setNeedles(needles.filter(other => other !== needle))
            }
          />
        ))}
        {!isFull && (
          <Chip
            label={t('works.needle.add')}
            icon={faPlus}
            color="primary"
            onPress={sheet.open}
          />
        )}
      </ChipGroup>
      {isFull && (
        <AppText variant="caption" color="textMuted">
          {t('works.needle.limit', PROJECT_LIMITS.needles)}
        </AppText>
      )}
      {sheet.isOpen && (
        <NeedleSheet
          controller={sheet}
          onSave={needle => setNeedles([...needles, needle])}
        />
      )}
    </FormSection>
  );
};
