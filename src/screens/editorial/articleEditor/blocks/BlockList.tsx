import {useRef} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../../components/AppText';
import type {ArticleBlock} from '../../../../lib/domain/articles';
import {spacing} from '../../../../styles/tokens';
import {ARTICLE_LIMITS, type ArticleForm} from '../articleForm';
import type {ArticlePhotoPicker} from '../useArticlePhotoPicker';
import {AddBlockButton} from './AddBlockButton';
import {BlockCard} from './BlockCard';
import {BlockFields} from './BlockFields';
import {UndoBanner} from './UndoBanner';
import {useDeletionHistory} from './useDeletionHistory';

export interface BlockListProps {
  form: ArticleForm;
  picker: ArticlePhotoPicker;
  scrollBy: (distance: number) => void;
}

const BLOCK_GAP = spacing.medium;

export const BlockList = ({form, picker, scrollBy}: BlockListProps) => {
  const {t} = useTranslation();
  const {control} = form;
  const {fields, append, insert, move, remove} = useFieldArray({
    control,
    name: 'bodyJson',
  });
  const {latestDeletion, recordDeletion, undoDeletion} =
    useDeletionHistory<ArticleBlock>((index, block) =>
      insert(index, block, {shouldFocus: false}),
    );
  const heightsRef = useRef(new Map<string | undefined, number>());
  const isFull = fields.length >= ARTICLE_LIMITS.bodyJson.maxItems;

  // Scrolling past the neighbor keeps the block under the finger, so that presses can repeat.
  const moveBlock = (index: number, newIndex: number) => {
    const neighborHeight = heightsRef.current.get(fields[newIndex]?.id) ?? 0;
    move(index, newIndex);
    scrollBy((newIndex - index) * (neighborHeight + BLOCK_GAP));
  };

  const deleteBlock = (index: number) => {
    recordDeletion(index, form.getValues(`bodyJson.${index}`));
    remove(index);
  };

  const rows = fields.map(({id, type}, index) => (
    <BlockCard
      key={id}
      type={type}
      index={index}
      isLast={index === fields.length - 1}
      onLayout={event =>
        heightsRef.current.set(id, event.nativeEvent.layout.height)
      }
      onMove={newIndex => moveBlock(index, newIndex)}
      onDelete={() => deleteBlock(index)}>
      <BlockFields
        control={control}
        picker={picker}
        type={type}
        path={`bodyJson.${index}`}
      />
    </BlockCard>
  ));
  if (latestDeletion && !isFull) {
    const undoBanner = (
      <UndoBanner
        key="undo"
        name={t(`editorial.blockType.${latestDeletion.value.type}`)}
        onUndo={undoDeletion}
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
        <AddBlockButton picker={picker} onAdd={append} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: BLOCK_GAP},
});
