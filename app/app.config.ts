// Lets this file import other TypeScript files.
import 'tsx/cjs';
import { createExpoConfig } from './config/create-expo-config';

export default createExpoConfig({ assetDirectory: './assets' });
