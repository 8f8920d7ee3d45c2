import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';

import {AppText} from '../../../../components/AppText';
import {Card} from '../../../../components/Card';
import {IconButton} from '../../../../components/IconButton';
import type {ArticleBlockType} from '../../../../lib/domain/articles';
import {spacing} from '../../../../styles/tokens';

interface BlockCardProps {
  type: ArticleBlockType;
  index: number;
  isLast: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  onMove: (newIndex: number) => void;
  onDelete: () => void;
  children: ReactNode;
}

const BUTTON_APPEARANCE = {iconSize: 15, color: 'textMuted'} as const;

export const BlockCard = ({
  type,
  index,
  isLast,
  onLayout,
  onMove,
  onDelete,
  children,
}: BlockCardProps) => {
  const {t} = useTranslation();
  const position = index + 1;

  return (
    <View onLayout={onLayout}>
      <Card>
        <View style={styles.header}>
          <AppText variant="label" color="textMuted" style={styles.title}>
            {t(`editorial.blockType.${type}`)}
          </AppText>
          <IconButton
            {...BUTTON_APPEARANCE}
            icon={faArrowUp}
            label={t('editorial.block.moveUp', {position})}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            {...BUTTON_APPEARANCE}
            icon={faArrowDown}
            label={t('editorial.block.moveDown', {position})}
            isDisabled={isLast}
            onPress={() => onMove(index + 1)}
          />
          <IconButton
            {...BUTTON_APPEARANCE}
            icon={faTrash}
            label={t('editorial.block.delete', {position})}
            onPress={onDelete}
          />
        </View>
        <View style={styles.fields}>{children}</View>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', paddingLeft: 14},
  title: {flex: 1},
  fields: {
    gap: spacing.small,
    paddingHorizontal: 14,
    paddingBottom: spacing.medium,
  },
});
