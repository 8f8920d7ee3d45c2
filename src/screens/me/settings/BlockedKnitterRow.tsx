import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useUnblockUserMutation} from '../../../lib/api/accountApi';
import type {UserSummary} from '../../../lib/api/generated';
import {useErrorMessage} from '../../../lib/hooks/useErrorMessage';
import {useToast} from '../../../lib/hooks/useToast';
import {spacing} from '../../../styles/tokens';

interface BlockedKnitterRowProps {
  user: UserSummary;
}

export const BlockedKnitterRow = ({user}: BlockedKnitterRowProps) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [unblockUser, {isLoading, isSuccess}] = useUnblockUserMutation();
  const nickname = user.nickname ?? t('feed.knitter.unnamed');

  const handleUnblock = async () => {
    const {error} = await unblockUser({userId: user.id});
    showToast(
      error ? getErrorMessage(error) : t('me.blocked.unblocked', {nickname}),
    );
  };

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar user={user} size={40} />}
        title={nickname}
        trailing={
          <Button
            label={t('me.blocked.unblock')}
            variant="secondary"
            isCompact
            isLoading={isLoading}
            isDisabled={isSuccess}
            onPress={handleUnblock}
          />
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: spacing.small},
});
