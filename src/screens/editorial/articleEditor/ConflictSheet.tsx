import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import type {PayloadSheetController} from '../../../lib/hooks/useSheet';
import type {Conflict} from './sendEdit';

interface ConflictSheetProps {
  controller: PayloadSheetController<Conflict>;
  onReplace: (revision: number) => void;
  onSaveAsNew: () => void;
}

export const ConflictSheet = ({
  controller,
  onReplace,
  onSaveAsNew,
}: ConflictSheetProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRelativeTime} = useFormatters();

  if (controller.payload?.type !== 'changed') {
    return (
      <ConfirmSheet
        controller={controller}
        title={t('editorial.deletedElsewhere.title')}
        message={t('editorial.deletedElsewhere.message')}
        confirmLabel={t('editorial.deletedElsewhere.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={onSaveAsNew}
      />
    );
  }

  const {latestArticle} = controller.payload;

  const openLatestArticle = () =>
    navigation.navigate('ArticlePreview', {
      article: latestArticle,
      details: t('editorial.conflict.details', {
        time: formatRelativeTime(latestArticle.updatedAt),
      }),
    });

  return (
    <ConfirmSheet
      controller={controller}
      title={t('editorial.conflict.title')}
      message={t('editorial.conflict.message')}
      confirmLabel={t('editorial.conflict.replace')}
      cancelLabel={t('common.discard.cancel')}
      alternative={{
        label: t('editorial.conflict.read'),
        onPress: openLatestArticle,
      }}
      isDestructive
      onConfirm={() => onReplace(latestArticle.revision)}
    />
  );
};
