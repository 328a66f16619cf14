// Lets this file import other TypeScript files.
import 'tsx/cjs';
import { createExpoConfig } from './config/create-expo-config';
import { withoutLocalNetworkAccess } from './config/without-local-network-access';

export default withoutLocalNetworkAccess(createExpoConfig({ assetDirectory: './assets' }));
