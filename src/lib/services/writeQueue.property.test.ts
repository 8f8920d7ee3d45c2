// Drives the real queue through random writes, faults, restarts and reconnects, and compares the
// device and the server with a plain list of what the user did.
import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {advanceTime, startHeadlessApp} from '../../../dev/testing/HeadlessApp';
import {selectDiaryEntries} from '../store/diarySelectors';
import {
  deleteProject,
  deleteStep,
  updateProject,
  updateStep,
} from './diaryWrites';

const RUN_OPTIONS = {seed: 20270109, numRuns: 150};
const ONE_WAY_LATENCY_MS = 100;
const MAX_BACKOFF_MS = 60_000;

const pickItem = (items, index) => items[index % items.length];
const waitForLatency = () =>
  new Promise(resolve => setTimeout(resolve, ONE_WAY_LATENCY_MS));

const FAULTS = {
  none: handleRequest => handleRequest(),
  serverError: () => buildErrorResponse(503),
  expiredToken: () => buildErrorResponse(401),
  lostRequest: () => Promise.reject(new TypeError('the request was lost')),
  lostResponse: handleRequest => {
    handleRequest();
    return Promise.reject(new TypeError('the response was lost'));
  },
  gatewayErrorAfterCommit: handleRequest => {
    handleRequest();
    return buildErrorResponse(502);
  },
};

/** Each command acts on the app and records the same change in `projects`, the expected diary. */
const COMMANDS = {
  async addProject(app, projects, {number}) {
    const title = `Project ${number}`;
    projects.push({id: await app.addProject({title}), title, steps: []});
  },
  async renameProject(app, projects, {project, number}) {
    project.title = `Renamed ${number}`;
    await app.store.dispatch(updateProject(project.id, {title: project.title}));
  },
  async deleteProject(app, projects, {project}) {
    projects.splice(projects.indexOf(project), 1);
    await app.store.dispatch(deleteProject(project.id));
  },
  async addStep(app, projects, {project, number, note, hasPhoto}) {
    const step = {
      note,
      rowsAdded: number,
      photoIds: hasPhoto ? [await app.importPhoto()] : [],
    };
    project.steps.push(step);
    await app.addStep(project.id, step);
  },
  async editStep(app, projects, {step, deviceStep, number}) {
    step.rowsAdded = number;
    await app.store.dispatch(updateStep(deviceStep, {rowsAdded: number}));
  },
  async deleteStep(app, projects, {project, step, deviceStep}) {
    project.steps.splice(project.steps.indexOf(step), 1);
    await app.store.dispatch(deleteStep(deviceStep));
  },
  toggleConnection: app => app.setOnline(!app.platform.device.isOnline),
  restartProcess: app => app.restartProcess(),
  // A response that arrives in this interval is lost with the process, before it is stored.
  async crashBeforeStoring(app) {
    app.platform.storage.isWriteFailing = true;
    await advanceTime(10 * ONE_WAY_LATENCY_MS);
    app.stopServices();
    app.platform.storage.isWriteFailing = false;
    await app.restartProcess();
  },
};

const scenarioArbitrary = fc.record({
  faultNames: fc.array(
    fc.oneof(fc.constant('none'), fc.constantFrom(...Object.keys(FAULTS))),
    {maxLength: 30, size: 'max'},
  ),
  commands: fc.array(
    fc.record({
      name: fc.constantFrom(
        'addStep',
        'addStep',
        'editStep',
        ...Object.keys(COMMANDS),
      ),
      number: fc.integer({min: 1, max: 99}),
      hasPhoto: fc.boolean(),
      delayMs: fc.constantFrom(0, 50, 150, 400, 3000),
    }),
    {maxLength: 30, size: 'max'},
  ),
});

const injectFaults = (app, faultNames) => {
  const remainingNames = [...faultNames];
  for (const [route, handler] of Object.entries(app.diaryApi.handlers)) {
    app.server.setHandler(route, async request => {
      await waitForLatency();
      const result = await FAULTS[remainingNames.shift() ?? 'none'](() =>
        handler(request),
      );
      const snapshot =
        result instanceof Response ? result : structuredClone(result);
      await waitForLatency();
      return snapshot;
    });
  }
};

const signInIfExpired = async app => {
  if (!app.state.session.user) {
    await app.signIn();
  }
};

const runCommand = async (
  app,
  projects,
  {name, number, hasPhoto, delayMs},
  note,
) => {
  const project = pickItem(projects, number);
  const step = project && pickItem(project.steps, number);
  const deviceStep =
    step &&
    app
      .getEntry(project.id)
      .steps.find(candidate => candidate.note === step.note);
  const isStepMissing = !step && (name === 'editStep' || name === 'deleteStep');
  const applicableName =
    (!project && 'addProject') || (isStepMissing && 'addStep') || name;

  await COMMANDS[applicableName](app, projects, {
    project,
    step,
    deviceStep,
    number,
    note,
    hasPhoto,
  });
  await advanceTime(delayMs);
  await signInIfExpired(app);
};

/** A failed photo counts as present, because it stays on its step with a retry. */
const summarizeDiary = (app, entries) =>
  sortBy(entries, 'project.id').map(({project, steps}) => ({
    title: project.title,
    rowsDone: project.rowsDone ?? sumBy(steps, 'rowsAdded'),
    steps: sortBy(steps, 'note').map(({id, note, rowsAdded, photoIds}) => {
      const failedPhotos = app.state.queue.failedPhotos.filter(
        ({stepId}) => stepId === id,
      );
      return {
        note,
        rowsAdded,
        photoIds: [...photoIds, ...failedPhotos.map(({photoId}) => photoId)],
      };
    }),
  }));

const summarizeExpected = (app, projects) =>
  summarizeDiary(
    app,
    projects.map(project => ({project, steps: project.steps})),
  );

const summarizeDevice = app =>
  summarizeDiary(app, Object.values(selectDiaryEntries(app.state)));

const summarizeServer = app =>
  summarizeDiary(
    app,
    [...app.diaryApi.projects.values()].map(project => ({
      project,
      steps: app.diaryApi.listSteps(project.id),
    })),
  );

const runScenario = async ({faultNames, commands}, checkAfterCommand) => {
  const app = await startHeadlessApp();
  const projects = [];
  injectFaults(app, faultNames);

  for (const [index, command] of commands.entries()) {
    await runCommand(app, projects, command, `Note ${index}`);
    checkAfterCommand?.(app, projects);
  }

  await app.setOnline(true);
  for (let attempt = 0; attempt <= faultNames.length; attempt += 1) {
    await advanceTime(MAX_BACKOFF_MS);
    await signInIfExpired(app);
  }
  app.stopServices();
  return {app, projects};
};

test('the device always shows exactly what the user did', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const checkDevice = (app, projects) =>
        expect(summarizeDevice(app)).toEqual(summarizeExpected(app, projects));

      const {app, projects} = await runScenario(scenario, checkDevice);

      checkDevice(app, projects);
    }),
    RUN_OPTIONS,
  ));

test('each write lands on the server exactly once', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const {app, projects} = await runScenario(scenario);

      expect(app.state.queue).toMatchObject({pending: [], rejected: []});
      expect(summarizeServer(app)).toEqual(summarizeExpected(app, projects));
    }),
    RUN_OPTIONS,
  ));
