import {jest} from '@jest/globals';
import noop from 'lodash/noop';
import {v4 as createUuid} from 'uuid';

import type {CurrentUser} from '../../src/lib/api/generated';
import type {DiaryEntry} from '../../src/lib/domain/diary';
import type {ProjectFields, StepFields} from '../../src/lib/domain/writes';
import type {Platform} from '../../src/lib/platform/types';
import {createProject, createStep} from '../../src/lib/services/diaryWrites';
import {importPhoto} from '../../src/lib/services/photos';
import {createRuntime, type Runtime} from '../../src/lib/services/runtime';
import {signIn} from '../../src/lib/services/session';
import {selectDiaryEntry} from '../../src/lib/store/diarySelectors';
import type {RootState} from '../../src/lib/store/rootReducer';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {FakeDiaryApi} from '../fakes/FakeDiaryApi';
import {buildProjectFields, buildStepFields, buildUser} from './exampleData';

/** Fakes the timers and the clock. Response bodies still stream on the real microtask queue. */
const installFakeTimers = (): void => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
};

/** Runs everything that is due within `milliseconds`. */
export const advanceTime = (milliseconds = 0): Promise<void> =>
  jest.advanceTimersByTimeAsync(milliseconds);

/** The real store and services without screens, on a fake phone and an in-memory diary API. */
export class HeadlessApp {
  readonly platform = createFakePlatform();
  readonly server = this.platform.server;
  readonly diaryApi = new FakeDiaryApi();
  store!: Runtime['store'];
  stopServices: () => void = noop;

  get state(): RootState {
    return this.store.getState();
  }

  /** Makes the diary routes succeed, also after a test has replaced a handler. */
  restoreHandlers(): void {
    Object.entries(this.diaryApi.handlers).forEach(([route, handler]) =>
      this.server.setHandler(route, handler),
    );
  }

  /** Starts a new process. Only what `platform` stores survives from the previous one. */
  async restartProcess(platform: Platform = this.platform): Promise<void> {
    this.stopServices();
    const {store, startServices} = createRuntime(platform);
    this.store = store;
    this.stopServices = startServices();
    await advanceTime();
  }

  async signIn(user: CurrentUser = buildUser()): Promise<void> {
    await this.store.dispatch(
      signIn({user, token: `${user.id}:${createUuid()}`}),
    );
    await advanceTime();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.platform.device.setOnline(isOnline);
    await advanceTime();
  }

  async addProject(fields: Partial<ProjectFields> = {}): Promise<string> {
    const projectId = createUuid();
    await this.store.dispatch(
      createProject(projectId, buildProjectFields(fields)),
    );
    await advanceTime();
    return projectId;
  }

  async addStep(
    projectId: string,
    fields: Partial<StepFields> = {},
  ): Promise<void> {
    await this.store.dispatch(createStep(projectId, buildStepFields(fields)));
    await advanceTime();
  }

  importPhoto(): Promise<string> {
    return this.store.dispatch(
      importPhoto(`file:///temporary/${createUuid()}.jpg`),
    );
  }

  /** The project and its steps as screens show them. */
  getEntry(projectId: string): DiaryEntry | undefined {
    return selectDiaryEntry(this.state, projectId);
  }
}

/** Starts a signed-in app under fake timers. */
export const startHeadlessApp = async (): Promise<HeadlessApp> => {
  installFakeTimers();
  const app = new HeadlessApp();
  app.restoreHandlers();
  await app.restartProcess();
  await app.signIn();
  return app;
};
