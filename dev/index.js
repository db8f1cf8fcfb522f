import { NativeModules } from 'react-native';
import { createNativeServices } from '../src/app/bootstrap/createNativeServices';
import { registerApp } from '../src/app/bootstrap/registerApp';
import { createDevBillingService } from './billing/devBillingService';
import { createDevConfig, DEFAULT_API_PORT } from './config';

// The API runs on the machine that serves this bundle.
const [, metroHost] = /^https?:\/\/([^:/]+)/.exec(
  NativeModules.SourceCode.getConstants().scriptURL,
);

registerApp({
  ...createNativeServices(
    createDevConfig(`http://${metroHost}:${DEFAULT_API_PORT}`),
  ),
  billingService: createDevBillingService(),
});
