// Lets this file import other TypeScript files.
import 'tsx/cjs';
import { createExpoConfig } from './config/create-expo-config';
import { removeLocalNetworkAccess } from './config/remove-local-network-access';

export default removeLocalNetworkAccess(createExpoConfig({ assetDirectory: './assets' }));
