import sumBy from 'lodash/sumBy';

import type {
  ProjectCreateRequest,
  StepCreateRequest,
} from '../../src/lib/api/generated';
import type {Project, Step} from '../../src/lib/domain/diary';
import {buildPage, buildProject, buildStep} from '../testing/exampleData';
import {
  buildErrorResponse,
  type FakeHandler,
  type FakeRequest,
} from './FakeServer';

/** The diary routes in memory. As on the real server, a repeated `clientId` returns the existing record. */
export class FakeDiaryApi {
  readonly projects = new Map<string, Project>();
  readonly steps = new Map<string, Step>();
  readonly photoIds = new Set<string>();

  readonly handlers: Record<string, FakeHandler> = {
    'GET /health': () => ({status: 'ok'}),
    'POST /photos': ({body}) => {
      this.photoIds.add((body as {clientId: string}).clientId);
    },
    'GET /projects': () => buildPage([...this.projects.values()]),
    'POST /projects': ({body}) =>
      this.createProject(body as ProjectCreateRequest),
    'PATCH /projects/:id': this.requireProject((project, {body}) =>
      this.commitRevision(Object.assign(project, body)),
    ),
    'DELETE /projects/:id': this.requireProject(project => {
      this.listSteps(project.id).forEach(step => this.steps.delete(step.id));
      this.projects.delete(project.id);
    }),
    'GET /projects/:id/steps': this.requireProject(project =>
      buildPage(this.listSteps(project.id)),
    ),
    'POST /projects/:id/steps': this.requireProject((project, {body}) =>
      this.createStep(project, body as StepCreateRequest),
    ),
    'PATCH /steps/:id': this.requireStep((step, project, {body}) => ({
      ...Object.assign(step, body),
      project: this.commitRevision(project),
    })),
    'DELETE /steps/:id': this.requireStep((step, project) => {
      this.steps.delete(step.id);
      return {project: this.commitRevision(project)};
    }),
  };

  listSteps(projectId: string): Step[] {
    return [...this.steps.values()]
      .filter(step => step.projectId === projectId)
      .reverse();
  }

  private requireProject(
    handleRequest: (project: Project, request: FakeRequest) => unknown,
  ): FakeHandler {
    return request => {
      const project = this.projects.get(String(request.params.id));
      return project
        ? handleRequest(project, request)
        : buildErrorResponse(404, 'project_not_found');
    };
  }

  private requireStep(
    handleRequest: (
      step: Step,
      project: Project,
      request: FakeRequest,
    ) => unknown,
  ): FakeHandler {
    return request => {
      const step = this.steps.get(String(request.params.id));
      const project = step && this.projects.get(step.projectId);
      return project
        ? handleRequest(step, project, request)
        : buildErrorResponse(404, 'step_not_found');
    };
  }

  private commitRevision(project: Project): Project {
    const steps = this.listSteps(project.id);
    const rowsDone = sumBy(steps, step => step.rowsAdded ?? 0);
    return Object.assign(project, {
      revision: project.revision + 1,
      stepCount: steps.length,
      rowsDone,
    });
  }

  private createProject({clientId, title}: ProjectCreateRequest): unknown {
    if (!this.projects.has(clientId)) {
      this.projects.set(clientId, buildProject({id: clientId, title}));
    }
    return this.projects.get(clientId);
  }

  private createStep(
    project: Project,
    {clientId, note, rowsAdded, photoIds = []}: StepCreateRequest,
  ): unknown {
    if (!photoIds.every(photoId => this.photoIds.has(photoId))) {
      return buildErrorResponse(422, 'invalid_photo_id');
    }
    if (!this.steps.has(clientId)) {
      this.steps.set(
        clientId,
        buildStep(project, {id: clientId, note, rowsAdded, photoIds}),
      );
      this.commitRevision(project);
    }
    return {...this.steps.get(clientId), project};
  }
}
