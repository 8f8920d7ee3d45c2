import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '../../../../components/FormTextField';
import {SelectField} from '../../../../components/SelectField';
import type {ArticleBlockType} from '../../../../lib/domain/articles';
import {YARN_WEIGHTS} from '../../../../lib/domain/diary';
import type {BlockFormProps} from '../articleForm';
import {PhotoField} from '../PhotoField';
import type {ArticlePhotoPicker} from '../useArticlePhotoPicker';
import {BlockTextField} from './BlockTextInput';
import {ListFields} from './ListFields';
import {RichTextField} from './RichTextField';

interface BlockFieldsProps extends BlockFormProps {
  type: ArticleBlockType;
  picker: ArticlePhotoPicker;
}

const ParagraphFields = ({control, path}: BlockFormProps) => {
  const {t} = useTranslation();

  return (
    <RichTextField
      control={control}
      name={`${path}.spans`}
      label={t('editorial.blockType.paragraph')}
      placeholder={t('editorial.placeholder.paragraph')}
    />
  );
};

const HeadingFields = ({control, path}: BlockFormProps) => {
  const {t} = useTranslation();

  return (
    <BlockTextField
      control={control}
      name={`${path}.text`}
      variant="heading"
      label={t('editorial.blockType.heading')}
      placeholder={t('editorial.placeholder.heading')}
      submitBehavior="blurAndSubmit"
    />
  );
};

const ImageFields = ({control, path, picker}: BlockFieldsProps) => {
  const {t} = useTranslation();

  return (
    <>
      <PhotoField
        control={control}
        name={`${path}.photoId`}
        picker={picker}
        changeLabel={t('editorial.photo.change')}
      />
      <FormTextField
        control={control}
        name={`${path}.caption`}
        label={t('editorial.field.caption')}
        isWrapping
      />
      <FormTextField
        control={control}
        name={`${path}.altText`}
        label={t('editorial.field.altText')}
        isWrapping
        hint={t('editorial.field.altTextHint')}
      />
    </>
  );
};

const QuoteFields = ({control, path}: BlockFormProps) => {
  const {t} = useTranslation();

  return (
    <>
      <BlockTextField
        control={control}
        name={`${path}.text`}
        variant="quote"
        label={t('editorial.blockType.quote')}
        placeholder={t('editorial.placeholder.quote')}
      />
      <FormTextField
        control={control}
        name={`${path}.attribution`}
        label={t('editorial.field.attribution')}
        isWrapping
        autoCapitalize="words"
      />
    </>
  );
};

const QuestionAnswerFields = ({control, path}: BlockFormProps) => {
  const {t} = useTranslation();

  return (
    <>
      <BlockTextField
        control={control}
        name={`${path}.question`}
        variant="question"
        label={t('editorial.field.question')}
        placeholder={t('editorial.field.question')}
        submitBehavior="blurAndSubmit"
      />
      <RichTextField
        control={control}
        name={`${path}.answer`}
        label={t('editorial.field.answer')}
        placeholder={t('editorial.field.answer')}
      />
    </>
  );
};

const PatternFactsFields = ({control, path}: BlockFormProps) => {
  const {t} = useTranslation();
  const {field} = useController({control, name: `${path}.yarnWeight`});
  const weightOptions = YARN_WEIGHTS.map(value => ({
    value,
    label: t(`knitting.weight.${value}`),
  }));

  return (
    <>
      <SelectField
        label={t('articles.facts.yarnWeight')}
        options={[
          {value: 'none', label: t('editorial.field.noWeight')},
          ...weightOptions,
        ]}
        value={field.value ?? 'none'}
        onChange={weight => field.onChange(weight === 'none' ? null : weight)}
      />
      {(['needles', 'gauge', 'sizes'] as const).map(fact => (
        <FormTextField
          key={fact}
          control={control}
          name={`${path}.${fact}`}
          label={t(`articles.facts.${fact}`)}
          placeholder={t(`editorial.placeholder.${fact}`)}
          isWrapping
        />
      ))}
    </>
  );
};

const FIELDS_BY_BLOCK_TYPE = {
  paragraph: ParagraphFields,
  heading: HeadingFields,
  image: ImageFields,
  quote: QuoteFields,
  list: ListFields,
  question_answer: QuestionAnswerFields,
  pattern_facts: PatternFactsFields,
};

export const BlockFields = (props: BlockFieldsProps) => {
  const Fields = FIELDS_BY_BLOCK_TYPE[props.type];
  return <Fields {...props} />;
};
