import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faAlignLeft} from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import {faComments} from '@fortawesome/free-solid-svg-icons/faComments';
import {faHeading} from '@fortawesome/free-solid-svg-icons/faHeading';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faQuoteLeft} from '@fortawesome/free-solid-svg-icons/faQuoteLeft';
import {faRuler} from '@fortawesome/free-solid-svg-icons/faRuler';
import {useTranslation} from 'react-i18next';

import {MenuSheet} from '../../../../components/MenuSheet';
import type {
  ArticleBlock,
  ArticleBlockType,
} from '../../../../lib/domain/articles';
import {useSheet} from '../../../../lib/hooks/useSheet';
import {DashedButton} from '../DashedButton';
import type {ArticlePhotoPicker} from '../useArticlePhotoPicker';

interface AddBlockButtonProps {
  picker: ArticlePhotoPicker;
  onAdd: (block: ArticleBlock) => void;
}

const ICON_BY_BLOCK_TYPE: Record<ArticleBlockType, IconDefinition> = {
  paragraph: faAlignLeft,
  heading: faHeading,
  image: faImage,
  quote: faQuoteLeft,
  list: faListUl,
  question_answer: faComments,
  pattern_facts: faRuler,
};

const BLOCK_TYPES = Object.keys(ICON_BY_BLOCK_TYPE) as ArticleBlockType[];

const createEmptyBlock = (
  type: Exclude<ArticleBlockType, 'image'>,
): ArticleBlock => {
  switch (type) {
    case 'paragraph':
      return {type, spans: []};
    case 'heading':
      return {type, text: ''};
    case 'quote':
      return {type, text: '', attribution: ''};
    case 'list':
      return {type, isOrdered: false, items: ['']};
    case 'question_answer':
      return {type, question: '', answer: []};
    case 'pattern_facts':
      return {type, yarnWeight: null, needles: '', gauge: '', sizes: ''};
  }
};

export const AddBlockButton = ({picker, onAdd}: AddBlockButtonProps) => {
  const {t} = useTranslation();
  const menu = useSheet();

  const addImage = (photoId: string) =>
    onAdd({type: 'image', photoId, caption: '', altText: ''});

  const items = BLOCK_TYPES.map(type => ({
    title: t(`editorial.blockType.${type}`),
    icon: ICON_BY_BLOCK_TYPE[type],
    onPress: () =>
      type === 'image'
        ? picker.pickPhoto(addImage)
        : onAdd(createEmptyBlock(type)),
  }));

  return (
    <>
      <DashedButton
        label={t('editorial.block.add')}
        icon={faPlus}
        isLoading={picker.importCount > 0}
        onPress={menu.open}
      />
      <MenuSheet
        controller={menu}
        title={t('editorial.block.add')}
        items={items}
      />
    </>
  );
};
