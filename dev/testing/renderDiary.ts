import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import type {Project, Step} from '../../src/lib/domain/diary';
import type {CountedDay} from '../../src/lib/domain/rowCounter';
import {writeDocuments} from '../../src/lib/store/documentStorage';
import {readPersistedState} from '../../src/lib/store/persistedState';
import {queueSlice, type QueueState} from '../../src/lib/store/queueSlice';
import {getCounterName} from '../../src/lib/store/rowCounterSelectors';
import type {RootStackParamList} from '../../src/navigation/types';
import {
  createFakePlatform,
  type FakePlatform,
} from '../fakes/createFakePlatform';
import {buildProject, buildStep, buildUser} from './exampleData';
import {renderApp} from './renderApp';

interface DiaryOptions {
  project?: Partial<Project>;
  /** In timeline order. */
  steps?: Partial<Step>[];
  countedDays?: CountedDay[];
  queue?: Partial<QueueState>;
  params?: object;
}

export const PROJECT_ID = 'project-1';

const USER_ID = buildUser().id;

/** Opens `initialRoute` for a diary of one project. The phone is offline, so every write stays in the queue. */
export const renderDiary = async (
  initialRoute: keyof RootStackParamList,
  {
    project: projectFields,
    steps = [],
    countedDays,
    queue,
    params = {projectId: PROJECT_ID},
  }: DiaryOptions = {},
) => {
  const platform = createFakePlatform();
  const project = buildProject({id: PROJECT_ID, ...projectFields});
  await writeDocuments(platform.storage, USER_ID, {
    queue: {...queueSlice.getInitialState(), ...queue},
    [`value/${getCounterName(PROJECT_ID)}`]: countedDays
      ? {days: countedDays, lastTapAt: null}
      : null,
  });

  return renderApp({
    platform,
    projects: [project],
    steps: steps.map(fields => buildStep(project, fields)),
    isOnline: false,
    initialRoute,
    params,
  });
};

export const readStoredState = (platform: FakePlatform) =>
  readPersistedState(platform.storage, USER_ID);

/** Resolves to the stored queue, once it holds at least `minCount` writes. */
export const waitForQueuedWrites = async (
  platform: FakePlatform,
  minCount = 1,
) => {
  const writes = await waitFor(async () => {
    const {pending} = (await readStoredState(platform)).queue;
    if (pending.length < minCount) {
      throw new Error(
        `expected at least ${minCount} pending writes, got ${pending.length}`,
      );
    }
    return pending;
  });
  // Flushes the effects of an editor that closes after its write.
  await act(async () => {});
  return writes;
};

/** Waits for the button, because a sheet runs its action only after it has closed. */
export const pressButton = async (name: string | RegExp): Promise<void> =>
  userEvent.press(await screen.findByRole('button', {name}));

/** Replaces the text of the field with `label`. */
export const fillField = async (label: string, text: string): Promise<void> =>
  userEvent.paste(await screen.findByLabelText(label), text);

export const pickDate = async (label: string, date: string): Promise<void> => {
  await pressButton(new RegExp(`^${label}:`));
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Date picker'), date),
  );
};
