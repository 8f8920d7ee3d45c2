import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import {useAppSelector} from '../lib/hooks/store';
import {selectIsEditor, selectIsSignedIn} from '../lib/store/sessionSlice';
import {ArticleDetailScreen} from '../screens/articles/ArticleDetailScreen';
import {CodeEntryScreen} from '../screens/auth/CodeEntryScreen';
import {ProfileEditorScreen} from '../screens/auth/ProfileEditorScreen';
import {ProfileSetupScreen} from '../screens/auth/ProfileSetupScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {ArticleEditorScreen} from '../screens/editorial/ArticleEditorScreen';
import {ArticlePreviewScreen} from '../screens/editorial/ArticlePreviewScreen';
import {EditorAreaScreen} from '../screens/editorial/EditorAreaScreen';
import {PopularProjectsScreen} from '../screens/explore/PopularProjectsScreen';
import {KnitterScreen} from '../screens/feed/KnitterScreen';
import {DiaryCalendarScreen} from '../screens/me/calendar/DiaryCalendarScreen';
import {LikedProjectsScreen} from '../screens/me/LikedProjectsScreen';
import {ReportHistoryScreen} from '../screens/me/reports/ReportHistoryScreen';
import {ReportScreen} from '../screens/me/reports/ReportScreen';
import {BlockedKnittersScreen} from '../screens/me/settings/BlockedKnittersScreen';
import {DeleteAccountScreen} from '../screens/me/settings/DeleteAccountScreen';
import {LegalScreen} from '../screens/me/settings/LegalScreen';
import {SettingsScreen} from '../screens/me/settings/SettingsScreen';
import {RowCounterScreen} from '../screens/works/counter/RowCounterScreen';
import {ProjectDetailScreen} from '../screens/works/detail/ProjectDetailScreen';
import {ProjectEditorScreen} from '../screens/works/projectEditor/ProjectEditorScreen';
import {RejectedWritesScreen} from '../screens/works/rejected/RejectedWritesScreen';
import {StepEditorScreen} from '../screens/works/stepEditor/StepEditorScreen';
import {PhotoViewerScreen} from '../screens/works/viewer/PhotoViewerScreen';
import {useIsDarkTheme} from '../styles/theme';
import {type Colors, darkColors, lightColors} from '../styles/tokens';
import {linking, navigationRef} from './linking';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';
import {useSignOutCount} from './useSignOutCount';

interface RootNavigatorProps {
  /** Starts on Works, because the screen of the link that launched the app may be the one that crashed. */
  isLaunchLinkIgnored: boolean;
}

const Stack = createNativeStackNavigator<RootStackParamList>();

// Editors are pushed with a slide-up animation instead of being presented as native modals,
// which would cover the toast and turn every later screen into a modal on iOS.
const SLIDE_UP: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  gestureEnabled: false,
};
const FADE: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
};

const buildTheme = (baseTheme: Theme, {background}: Colors): Theme => ({
  ...baseTheme,
  colors: {...baseTheme.colors, background},
});
const LIGHT_THEME = buildTheme(DefaultTheme, lightColors);
const DARK_THEME = buildTheme(DarkTheme, darkColors);

export const RootNavigator = ({isLaunchLinkIgnored}: RootNavigatorProps) => {
  const isDarkTheme = useIsDarkTheme();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isEditor = useAppSelector(selectIsEditor);
  const signOutCount = useSignOutCount();

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={
        isLaunchLinkIgnored ? {routes: [{name: 'Tabs'}]} : undefined
      }
      theme={isDarkTheme ? DARK_THEME : LIGHT_THEME}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {/* A new key discards these screens, with the last user's searches and open photos. Signing in keeps them. */}
        <Stack.Group navigationKey={String(signOutCount)}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
          <Stack.Screen name="Knitter" component={KnitterScreen} />
          <Stack.Screen
            name="PopularProjects"
            component={PopularProjectsScreen}
          />
          <Stack.Screen name="ArticleDetail" component={ArticleDetailScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={FADE}
          />
        </Stack.Group>

        {/* Signing in or out removes the other branch's screens, which reveals the screen below them. */}
        {isSignedIn ? (
          <>
            <Stack.Screen
              name="ProfileSetup"
              component={ProfileSetupScreen}
              options={{gestureEnabled: false}}
            />
            <Stack.Screen
              name="RejectedWrites"
              component={RejectedWritesScreen}
            />
            <Stack.Screen name="RowCounter" component={RowCounterScreen} />
            <Stack.Screen
              name="DiaryCalendar"
              component={DiaryCalendarScreen}
            />
            <Stack.Screen
              name="ReportHistory"
              component={ReportHistoryScreen}
            />
            <Stack.Screen
              name="LikedProjects"
              component={LikedProjectsScreen}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen
              name="BlockedKnitters"
              component={BlockedKnittersScreen}
            />
            <Stack.Screen
              name="DeleteAccount"
              component={DeleteAccountScreen}
            />
            <Stack.Group screenOptions={SLIDE_UP}>
              <Stack.Screen
                name="ProjectEditor"
                component={ProjectEditorScreen}
              />
              <Stack.Screen name="StepEditor" component={StepEditorScreen} />
              <Stack.Screen
                name="ProfileEditor"
                component={ProfileEditorScreen}
              />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={SLIDE_UP}
            />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </>
        )}

        {isEditor && (
          <>
            <Stack.Screen name="EditorArea" component={EditorAreaScreen} />
            <Stack.Screen
              name="ArticlePreview"
              component={ArticlePreviewScreen}
            />
            <Stack.Screen
              name="ArticleEditor"
              component={ArticleEditorScreen}
              options={SLIDE_UP}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
