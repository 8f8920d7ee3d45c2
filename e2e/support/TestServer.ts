import {randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import path from 'node:path';

import {SERVER_DIRECTORY} from '../../dev/scripts/environment';

export const getSamplePhotoPath = (fileName = 'cable-hat-2.jpg') =>
  path.join(SERVER_DIRECTORY, 'dev/seed/photos', fileName);

/** Calls the public API as one signed-in user. A status other than 2xx throws. */
export class Account {
  constructor(request, session) {
    this.request = request;
    this.session = session;
  }

  async sendRequest(method, url, options = {}) {
    const headers = {Authorization: `Bearer ${this.session.token}`};
    const response = await this.request.fetch(url, {
      method,
      headers,
      failOnStatusCode: true,
      ...options,
    });
    return response.status() === 204 ? null : response.json();
  }

  createProject(fields = {}) {
    return this.sendRequest('POST', '/projects', {
      data: {clientId: randomUUID(), title: 'Cable Hat', ...fields},
    });
  }

  createStep(project, fields = {}) {
    return this.sendRequest('POST', `/projects/${project.id}/steps`, {
      data: {clientId: randomUUID(), ...fields},
    });
  }

  uploadPhoto(fileName) {
    return this.sendRequest('POST', '/photos', {
      multipart: {
        clientId: randomUUID(),
        file: createReadStream(getSamplePhotoPath(fileName)),
      },
    });
  }

  async listProjects() {
    return (await this.sendRequest('GET', '/projects?mine=1')).items;
  }

  async listSteps(project) {
    return (await this.sendRequest('GET', `/projects/${project.id}/steps`))
      .items;
  }
}

/** Arranges data through the routes of server/dev/e2e_routes.py. */
export class TestServer {
  constructor(request) {
    this.request = request;
  }

  postToDevRoute(name, data = {}) {
    return this.request.post(`/dev/${name}`, {
      data,
      failOnStatusCode: true,
      timeout: 0,
    });
  }

  /** Signs in the user with `nickname`, who is created with `columns`, such as `role`, if absent. */
  async getAccount(
    nickname = `knitter${randomUUID().slice(0, 8)}`,
    columns = {},
  ) {
    const response = await this.postToDevRoute('sessions', {
      nickname,
      ...columns,
    });
    return new Account(this.request, await response.json());
  }

  runCommand(...commandArguments) {
    return this.postToDevRoute('commands', {arguments: commandArguments});
  }
}
