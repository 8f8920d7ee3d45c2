import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';

import {App} from './src/App';
import {nativePlatform} from './src/lib/platform/native';

const PhoneApp = () => <App platform={nativePlatform} />;

registerRootComponent(PhoneApp);
