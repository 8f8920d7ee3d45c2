import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type ScrollView, StyleSheet} from 'react-native';

import WelcomeIllustration from '../../../assets/illustrations/welcome.svg';
import {AppRefreshControl} from '../../components/AppRefreshControl';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SignInInvitation} from '../../components/SignInInvitation';
import {TabHeader} from '../../components/TabHeader';
import {api, type CurrentUser} from '../../lib/api/generated';
import {useAppDispatch, useAppSelector} from '../../lib/hooks/store';
import {selectIsEditor, selectUser} from '../../lib/store/sessionSlice';
import {spacing} from '../../styles/tokens';
import {useFlaggedProjectCount} from '../editorial/moderation/useFlaggedProjectCount';
import {useDiaryRefresh} from '../works/useDiaryRefresh';
import {DiaryCounts} from './DiaryCounts';
import {LikedProjectsPreview} from './LikedProjectsPreview';
import {ProfileHeader} from './ProfileHeader';
import {LatestReportCard} from './reports/LatestReportCard';
import {ReportHistoryRow} from './reports/ReportHistoryRow';

interface AccountOverviewProps {
  user: CurrentUser;
}

const EditorAreaRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useFlaggedProjectCount();

  return (
    <ListRow
      icon={faPenNib}
      title={t('me.editorArea')}
      value={count ? t('me.flaggedCount', {count}) : undefined}
      onPress={() => navigation.navigate('EditorArea')}
    />
  );
};

const AccountOverview = ({user}: AccountOverviewProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isEditor = useAppSelector(selectIsEditor);
  const diaryRefresh = useDiaryRefresh();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  const handleRefresh = () => {
    diaryRefresh.onRefresh();
    dispatch(api.util.invalidateTags(['Likes', 'Moderation', 'Reports']));
  };

  return (
    <ScreenScrollView
      ref={scrollRef}
      refreshControl={
        <AppRefreshControl
          refreshing={diaryRefresh.refreshing}
          onRefresh={handleRefresh}
        />
      }
      contentContainerStyle={styles.content}>
      <ProfileHeader user={user} />
      <OfflineBanner />
      <DiaryCounts />
      <LatestReportCard />
      <ListCard>
        <ReportHistoryRow />
        <ListRow
          icon={faCalendarDays}
          title={t('me.diaryCalendar')}
          onPress={() => navigation.navigate('DiaryCalendar')}
        />
        {isEditor && <EditorAreaRow />}
      </ListCard>
      <LikedProjectsPreview />
    </ScreenScrollView>
  );
};

export const MeScreen = () => {
  const {t} = useTranslation();
  const user = useAppSelector(selectUser);

  if (!user) {
    return (
      <Screen>
        <TabHeader title={t('common.tabs.Me')} />
        <SignInInvitation
          illustration={WelcomeIllustration}
          title={t('me.invitation.title')}
          message={t('me.invitation.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <AccountOverview user={user} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The tab bar already clears the home bar.
  content: {paddingTop: spacing.medium, paddingBottom: spacing.xlarge},
});
