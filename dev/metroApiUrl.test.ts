import {applyApiUrl} from '../metro.apiUrl';

const CONFIG = {cacheVersion: '1.0'};

test.each([undefined, '', 'https://', 'http://localhost:8310'])(
  'a release bundle rejects the API_URL %p',
  API_URL => {
    expect(() =>
      applyApiUrl(CONFIG, {API_URL, NODE_ENV: 'production'}),
    ).toThrow('requires an https:// API_URL');
  },
);

test('a debug bundle accepts an http:// API_URL', () => {
  const environment = {
    API_URL: 'http://localhost:8310',
    NODE_ENV: 'development',
  };

  expect(() => applyApiUrl(CONFIG, environment)).not.toThrow();
});

test('each API_URL has its own cache version', () => {
  const stagingConfig = applyApiUrl(CONFIG, {API_URL: 'https://a.example'});

  const productionConfig = applyApiUrl(CONFIG, {API_URL: 'https://b.example'});

  expect(productionConfig.cacheVersion).not.toBe(stagingConfig.cacheVersion);
});
