import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '../../../components/FormTextField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {ARTICLE_KINDS} from '../../../lib/domain/articles';
import {ARTICLE_LIMITS} from './articleForm';
import {BlockList, type BlockListProps} from './blocks/BlockList';
import {PhotoField} from './PhotoField';

export const ArticleFields = ({form, picker, scrollBy}: BlockListProps) => {
  const {t} = useTranslation();
  const {control} = form;
  const {field: kindField} = useController({control, name: 'kind'});

  return (
    <>
      <PhotoField
        control={control}
        name="coverPhotoId"
        picker={picker}
        changeLabel={t('editorial.photo.changeCover')}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('editorial.field.title')}
        isWrapping
        characterLimit={ARTICLE_LIMITS.title.maxLength}
      />
      <SegmentedControl
        label={t('editorial.field.kind')}
        options={ARTICLE_KINDS.map(value => ({
          value,
          label: t(`articles.kind.${value}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <BlockList form={form} picker={picker} scrollBy={scrollBy} />
      <FormTextField
        control={control}
        name="relatedPattern"
        label={t('editorial.field.relatedPattern')}
        hint={t('editorial.field.relatedPatternHint')}
        autoCapitalize="words"
      />
    </>
  );
};
