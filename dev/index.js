import { DevSettings, NativeModules } from 'react-native';
import { createNativeServices } from '../src/app/bootstrap/createNativeServices';
import { registerApp } from '../src/app/bootstrap/registerApp';
import {
  createDevBillingService,
  STORE_FAILURES,
} from './billing/devBillingService';
import { createDevConfig, DEFAULT_API_PORT } from './config';

// The API runs on the machine that serves this bundle.
const [, metroHost] = /^https?:\/\/([^:/]+)/.exec(
  NativeModules.SourceCode.getConstants().scriptURL,
);

let storeFailure;
for (const failure of [undefined, ...STORE_FAILURES]) {
  DevSettings.addMenuItem(`Store: ${failure ?? 'purchased'}`, () => {
    storeFailure = failure;
  });
}

registerApp({
  ...createNativeServices(
    createDevConfig(`http://${metroHost}:${DEFAULT_API_PORT}`),
  ),
  billingService: createDevBillingService(() => storeFailure),
});
