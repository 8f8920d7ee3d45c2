import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {useState} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../../components/AppText';
import {Banner} from '../../../../components/Banner';
import type {ArticleBlock} from '../../../../lib/domain/articles';
import {spacing} from '../../../../styles/tokens';
import {ARTICLE_LIMITS, type ArticleForm} from '../articleForm';
import {AddBlockButton} from './AddBlockButton';
import {BlockCard} from './BlockCard';
import {BlockFields} from './BlockFields';

interface BlockListProps {
  form: ArticleForm;
}

interface Deletion {
  index: number;
  block: ArticleBlock;
}

export const BlockList = ({form}: BlockListProps) => {
  const {t} = useTranslation();
  const {control} = form;
  const {fields, append, insert, move, remove} = useFieldArray({
    control,
    name: 'bodyJson',
  });
  // Newest first. Undoing one deletion offers the one before it.
  const [deletions, setDeletions] = useState<Deletion[]>([]);
  const [latestDeletion] = deletions;
  const isFull = fields.length >= ARTICLE_LIMITS.bodyJson.maxItems;

  const deleteBlock = (index: number) => {
    setDeletions([
      {index, block: form.getValues(`bodyJson.${index}`)},
      ...deletions,
    ]);
    remove(index);
  };

  const undoDeletion = ({index, block}: Deletion) => {
    setDeletions(deletions.slice(1));
    insert(index, block, {shouldFocus: false});
  };

  const rows = fields.map(({id, type}, index) => (
    <BlockCard
      key={id}
      type={type}
      index={index}
      isLast={index === fields.length - 1}
      onMove={newIndex => move(index, newIndex)}
      onDelete={() => deleteBlock(index)}>
      <BlockFields control={control} type={type} path={`bodyJson.${index}`} />
    </BlockCard>
  ));
  if (latestDeletion && !isFull) {
    const undoBanner = (
      <Banner
        key="undo"
        icon={faRotateLeft}
        tone="primary"
        message={t('editorial.block.deleted', {
          type: t(`editorial.blockType.${latestDeletion.block.type}`),
        })}
        detail={t('editorial.block.undo')}
        onPress={() => undoDeletion(latestDeletion)}
      />
    );
    rows.splice(latestDeletion.index, 0, undoBanner);
  }

  return (
    <View style={styles.list}>
      {rows}
      {isFull ? (
        <AppText variant="caption" color="textMuted" align="center">
          {t('editorial.block.limit', ARTICLE_LIMITS.bodyJson)}
        </AppText>
      ) : (
        <AddBlockButton onAdd={append} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: spacing.medium},
});
