import {api, type StepWriteResponse} from '../api/generated';
import type {RecordWrite} from '../domain/writes';
import type {WriteConfirmation} from '../store/queueSlice';
import type {AppThunk} from '../store/types';
import {UNTRACKED} from './requests';

type ResponseRecords = Omit<WriteConfirmation, 'write'>;

const splitStepResponse = ({
  project,
  ...step
}: StepWriteResponse): ResponseRecords => ({project, step});

/** Sends the request for `write` and resolves to the records in its response. */
export const sendWriteRequest =
  (write: RecordWrite): AppThunk<ResponseRecords> =>
  async dispatch => {
    const {endpoints} = api;
    const {projectId} = write;

    switch (write.kind) {
      case 'createProject': {
        const projectCreateRequest = {...write.fields, clientId: projectId};
        const request = endpoints.createProject.initiate(
          {projectCreateRequest},
          UNTRACKED,
        );
        return {project: await dispatch(request).unwrap()};
      }
      case 'updateProject': {
        const request = endpoints.updateProject.initiate(
          {projectId, projectUpdateRequest: write.fields},
          UNTRACKED,
        );
        return {project: await dispatch(request).unwrap()};
      }
      case 'restartProject': {
        const request = endpoints.restartProject.initiate(
          {projectId},
          UNTRACKED,
        );
        return {project: await dispatch(request).unwrap()};
      }
      case 'deleteProject': {
        await dispatch(
          endpoints.deleteProject.initiate({projectId}, UNTRACKED),
        ).unwrap();
        return {};
      }
      case 'createStep': {
        const stepCreateRequest = {...write.fields, clientId: write.stepId};
        const request = endpoints.createStep.initiate(
          {projectId, stepCreateRequest},
          UNTRACKED,
        );
        return splitStepResponse(await dispatch(request).unwrap());
      }
      case 'updateStep': {
        const request = endpoints.updateStep.initiate(
          {stepId: write.stepId, stepUpdateRequest: write.fields},
          UNTRACKED,
        );
        return splitStepResponse(await dispatch(request).unwrap());
      }
      case 'deleteStep':
        return dispatch(
          endpoints.deleteStep.initiate({stepId: write.stepId}, UNTRACKED),
        ).unwrap();
    }
  };
