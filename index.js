// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';

import {App} from './src/App';
import {nativePlatform} from './src/lib/platform/native';
import {registerPushHandlers} from './src/lib/platform/native/pushGateway';
import {runHeadlessDelivery} from './src/lib/services/headlessDelivery';

const PhoneApp = () => <App platform={nativePlatform} />;

registerPushHandlers(() => runHeadlessDelivery(nativePlatform));
registerRootComponent(PhoneApp);
