import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';

interface CardHeadingProps {
  title: string;
  nickname: string | null;
  status: string;
}

export const CardHeading = ({title, nickname, status}: CardHeadingProps) => {
  const {t} = useTranslation();

  return (
    <View style={styles.heading}>
      <AppText variant="cardTitle">{title}</AppText>
      {nickname !== null && (
        <AppText variant="caption" color="textMuted">
          {t('moderation.owner', {nickname})}
        </AppText>
      )}
      <AppText variant="label" color="accent">
        {status}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {flex: 1},
});
