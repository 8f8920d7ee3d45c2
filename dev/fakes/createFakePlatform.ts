import type {Platform} from '../../src/lib/platform/types';
import {FakeDatePicker} from './FakeDatePicker';
import {FakeDevice} from './FakeDevice';
import {FakeHtmlView} from './FakeHtmlView';
import {FakeImageCache} from './FakeImageCache';
import {FakeKeychain} from './FakeKeychain';
import {FakePermissions} from './FakePermissions';
import {FakePhotoFiles} from './FakePhotoFiles';
import {FakePhotoPicker} from './FakePhotoPicker';
import {FakePushGateway} from './FakePushGateway';
import {FakeServer} from './FakeServer';
import {FakeSharing} from './FakeSharing';
import {FakeStorage} from './FakeStorage';

/** An in-memory phone. Its `server` answers the app's requests. */
export const createFakePlatform = () => {
  const device = new FakeDevice();
  const server = new FakeServer(device);

  const platform = {
    apiUrl: 'https://api.example.com',
    fetch: request => server.handleRequest(new Request(request)),
    storage: new FakeStorage(),
    keychain: new FakeKeychain(new FakeStorage()),
    device,
    permissions: new FakePermissions(),
    photoPicker: new FakePhotoPicker(),
    imageResizer: {resizeToJpeg: async uri => uri},
    photoFiles: new FakePhotoFiles(new FakeStorage()),
    photoUploader: server,
    imageCache: new FakeImageCache(),
    sharing: new FakeSharing(),
    pushGateway: new FakePushGateway(),
    DatePicker: FakeDatePicker,
    HtmlView: FakeHtmlView,
  } satisfies Platform;

  return {...platform, server};
};

export type FakePlatform = ReturnType<typeof createFakePlatform>;
