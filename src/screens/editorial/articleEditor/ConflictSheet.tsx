import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Sheet} from '../../../components/Sheet';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import type {PayloadSheetController} from '../../../lib/hooks/useSheet';
import type {Conflict} from './sendEdit';

interface ConflictSheetProps {
  controller: PayloadSheetController<Conflict>;
  onSave: (baseRevision: number | null) => void;
}

export const ConflictSheet = ({controller, onSave}: ConflictSheetProps) => {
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
        onConfirm={() => onSave(null)}
      />
    );
  }

  const article = controller.payload.latestArticle;
  const buttons = (
    <>
      <Button
        label={t('editorial.conflict.replace')}
        variant="destructive"
        onPress={() => controller.close(() => onSave(article.revision))}
      />
      <Button
        label={t('editorial.conflict.read')}
        variant="secondary"
        onPress={() =>
          controller.close(() =>
            navigation.navigate('ArticlePreview', {article}),
          )
        }
      />
      <Button
        label={t('common.discard.cancel')}
        variant="secondary"
        onPress={controller.close}
      />
    </>
  );

  return (
    <Sheet
      controller={controller}
      title={t('editorial.conflict.title')}
      footer={buttons}>
      <AppText color="textMuted">{t('editorial.conflict.message')}</AppText>
      <AppText variant="label" color="textMuted">
        {t('editorial.savedAt', {time: formatRelativeTime(article.updatedAt)})}
      </AppText>
    </Sheet>
  );
};
