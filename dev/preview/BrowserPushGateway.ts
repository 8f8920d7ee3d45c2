import {FakePushGateway} from '../fakes/FakePushGateway';

export class BrowserPushGateway extends FakePushGateway {}
