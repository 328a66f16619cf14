// Lets this file import other TypeScript files.
import 'tsx/cjs';
import { createExpoConfig } from '@travel-safety/app/config/create-expo-config';

export default createExpoConfig({ idSuffix: '.dev', assetDirectory: '../../app/assets' });
