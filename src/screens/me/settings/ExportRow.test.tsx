import {screen, waitFor} from '@testing-library/react-native';

import {createFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {renderApp} from '../../../../dev/testing/renderApp';
import {getToday} from '../../../lib/domain/dates';
import {writeDocuments} from '../../../lib/store/documentStorage';
import {DRAFT_PREFIX} from '../../../lib/store/storedValuesSlice';

const openExportSheet = async options => {
  const app = await renderApp({initialRoute: 'Settings', ...options});
  await app.user.press(screen.getByText('Export my diary'));
  const downloadButton = await screen.findByRole('button', {
    name: 'Download ZIP file',
  });
  return {...app, downloadButton};
};

test('shares the authenticated download under a dated name', async () => {
  const {user, platform, downloadButton} = await openExportSheet();

  await user.press(downloadButton);

  await waitFor(() =>
    expect(platform.sharing.sharedDownloads).toEqual([
      {
        url: `${platform.apiUrl}/me/export`,
        headers: {Authorization: 'Bearer token-of-current-user'},
        fileName: `purlbook-diary-${getToday()}.zip`,
        mimeType: 'application/zip',
      },
    ]),
  );
});

test('a failed download shows a notice', async () => {
  const {user, platform, downloadButton} = await openExportSheet();
  platform.sharing.shareDownload = () =>
    Promise.reject(new Error('status 503'));

  await user.press(downloadButton);

  expect(
    await screen.findByText(/Couldn't export your diary/),
  ).toBeOnTheScreen();
});

test('the download is disabled with a reason while offline', async () => {
  const {downloadButton} = await openExportSheet({isOnline: false});

  expect(downloadButton).toBeDisabled();
  expect(screen.getByText(/Connect to export/)).toBeOnTheScreen();
});

test('warns that data which is only on the device is not exported', async () => {
  const platform = createFakePlatform();
  await writeDocuments(platform.storage, 'current-user', {
    [`value/${DRAFT_PREFIX}rows`]: 12,
  });

  await openExportSheet({platform});

  expect(screen.getByText(/won't be in the file/)).toBeOnTheScreen();
});

test('the account cannot be deleted during a download', async () => {
  const {user, platform, downloadButton} = await openExportSheet();
  platform.sharing.shareDownload = () => new Promise(() => {});
  await user.press(downloadButton);
  await screen.findByText('Packing your diary…');

  await user.press(screen.getByText('Delete account'));

  expect(
    await screen.findByRole('button', {name: 'Delete my account'}),
  ).toBeDisabled();
});
