import { createNativeServices } from './src/app/bootstrap/createNativeServices';
import { registerApp } from './src/app/bootstrap/registerApp';
import { readReleaseConfig } from './src/app/bootstrap/releaseConfig';

registerApp(createNativeServices(readReleaseConfig()));
