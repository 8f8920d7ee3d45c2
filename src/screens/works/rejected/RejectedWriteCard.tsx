import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {TILE_STYLE} from '../../../components/IconTile';
import {Photo} from '../../../components/Photo';
import {createApiError} from '../../../lib/api/errors';
import {listPhotoIds, type RejectedWrite} from '../../../lib/domain/writes';
import {useAppSelector} from '../../../lib/hooks/store';
import {useErrorMessage} from '../../../lib/hooks/useErrorMessage';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {joinDetails} from '../../../lib/i18n/formatters';
import {selectDiaryEntry} from '../../../lib/store/diarySelectors';
import {spacing} from '../../../styles/tokens';

interface RejectedWriteCardProps {
  write: RejectedWrite;
  onOpen: () => void;
  onDiscard: () => void;
}

export const RejectedWriteCard = ({
  write,
  onOpen,
  onDiscard,
}: RejectedWriteCardProps) => {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const getErrorMessage = useErrorMessage();
  const project = useAppSelector(
    state => selectDiaryEntry(state, write.projectId)?.project,
  );
  const fields = 'fields' in write ? write.fields : null;
  const title = fields && 'title' in fields ? fields.title : project?.title;
  const note = fields && 'note' in fields ? fields.note : null;
  const rowsAdded = fields && 'rowsAdded' in fields ? fields.rowsAdded : null;
  const photoIds = listPhotoIds(write);

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="cardTitle">
          {t(`works.rejected.kind.${write.kind}`)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails([
            title,
            rowsAdded ? t('knitting.rowsAdded', {count: rowsAdded}) : null,
            formatRelativeTime(write.createdAt),
          ])}
        </AppText>
      </View>
      {note ? <AppText numberOfLines={3}>{note}</AppText> : null}
      {photoIds.length > 0 && (
        <View style={styles.row}>
          {photoIds.map(photoId => (
            <Photo
              key={photoId}
              photoId={photoId}
              displayWidth={TILE_STYLE.width}
              style={TILE_STYLE}
            />
          ))}
        </View>
      )}
      <AppText variant="label" color="accent">
        {getErrorMessage(createApiError(null, write.errorCode))}
      </AppText>
      <View style={styles.row}>
        <Button
          label={t('works.rejected.discard.action')}
          variant="secondary"
          isCompact
          onPress={onDiscard}
          style={styles.button}
        />
        {fields && (
          <Button
            label={t('works.rejected.open')}
            isCompact
            onPress={onOpen}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.small, padding: 14},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  button: {flexGrow: 1},
});
