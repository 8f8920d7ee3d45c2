import {scene} from './scene';

scene('Sign-in', async ({phone, captureScreen}) => {
  await phone.launchApp();
  await captureScreen('sign-in');
});
