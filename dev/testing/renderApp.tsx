import {setTimeout as delay} from 'node:timers/promises';

import {CommonActions} from '@react-navigation/native';
import {act, render, screen, userEvent} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {App} from '../../src/App';
import type {CurrentUser} from '../../src/lib/api/generated';
import type {Project, Step} from '../../src/lib/domain/diary';
import {storeSession} from '../../src/lib/services/session';
import {
  type Documents,
  writeDocuments,
} from '../../src/lib/store/documentStorage';
import {VISITOR_SCOPE} from '../../src/lib/store/sessionSlice';
import {navigationRef} from '../../src/navigation/linking';
import type {
  RootStackParamList,
  TabParamList,
} from '../../src/navigation/types';
import {
  createFakePlatform,
  type FakePlatform,
} from '../fakes/createFakePlatform';
import type {FakeHandler} from '../fakes/FakeServer';
import {buildPage, buildUser} from './exampleData';

interface RouteOptions {
  /** Null leaves the first screen to the app. */
  initialRoute?: keyof RootStackParamList | keyof TabParamList | null;
  params?: object;
}

interface RenderOptions extends RouteOptions {
  platform?: FakePlatform;
  /** Null renders the app for a visitor. */
  account?: CurrentUser | null;
  /** The account's diary, on the server and already cached on the device. */
  projects?: Project[];
  steps?: Step[];
  /** `FakeServer` handlers by route pattern. */
  handlers?: Record<string, FakeHandler>;
  isOnline?: boolean;
}

const TAB_NAMES = ['Works', 'Feed', 'Explore', 'Articles', 'Me'];
// The tab navigator updates its state once more, 32 ms after a transition.
const TRANSITION_END_MS = 80;
const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

const arrangeAccount = async (
  platform: FakePlatform,
  account: CurrentUser,
  projects: Project[],
  steps: Step[],
): Promise<void> => {
  const listSteps = (projectId: string | undefined) =>
    steps.filter(step => step.projectId === projectId);
  const ownProjects = projects.map(project => ({
    ...project,
    stepCount: listSteps(project.id).length,
  }));

  const documents: Documents = {hasDiaryLoaded: true};
  for (const project of ownProjects) {
    documents[`project/${project.id}`] = {
      project,
      steps: listSteps(project.id),
      stepsRevision: project.revision,
    };
  }
  await storeSession(platform, {
    user: account,
    token: `token-of-${account.id}`,
  });
  await writeDocuments(platform.storage, account.id, documents);

  platform.server.setHandler('GET /me', () => account);
  platform.server.setHandler('GET /projects', () => buildPage(ownProjects));
  platform.server.setHandler('GET /projects/:projectId/steps', ({params}) =>
    buildPage(listSteps(params.projectId)),
  );
};

/** Starts the real app on `platform` as it is, and opens `initialRoute`. */
export const launchApp = async (
  platform: FakePlatform,
  {initialRoute, params}: RouteOptions = {},
): Promise<void> => {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App platform={platform} />
    </SafeAreaProvider>,
  );

  if (initialRoute) {
    await screen.findByRole('button', {selected: true});
    const action = TAB_NAMES.includes(initialRoute)
      ? CommonActions.navigate('Tabs', {screen: initialRoute, params})
      : CommonActions.navigate(initialRoute, params);
    await act(async () => navigationRef.dispatch(action));
    await act(() => delay(TRANSITION_END_MS));
  }
};

/** Kills the app and starts it again. Only what `platform` stores survives. */
export const restartApp = async (
  platform: FakePlatform,
  route: RouteOptions = {},
): Promise<void> => {
  screen.unmount();
  await launchApp(platform, route);
};

/** Renders the real store, navigator and translations on a fake phone, signed in by default. */
export const renderApp = async ({
  platform = createFakePlatform(),
  account = buildUser(),
  projects = [],
  steps = [],
  handlers = {},
  isOnline = true,
  initialRoute = 'Works',
  params,
}: RenderOptions = {}) => {
  if (account) {
    await arrangeAccount(platform, account, projects, steps);
  } else {
    await writeDocuments(platform.storage, VISITOR_SCOPE, {
      'value/hasSeenSignIn': true,
    });
  }
  Object.entries(handlers).forEach(([route, handler]) =>
    platform.server.setHandler(route, handler),
  );
  platform.device.setOnline(isOnline);

  await launchApp(platform, {initialRoute, params});
  return {user: userEvent.setup(), platform, server: platform.server};
};
