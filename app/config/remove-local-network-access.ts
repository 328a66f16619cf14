import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/**
 * Expo applies expo-dev-client's plugin whenever it can resolve the package, and npm hoists it from dev/phone.
 * The store build does not link the package, so this removes the permission that the plugin adds.
 */
export const removeLocalNetworkAccess: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    delete plistConfig.modResults.NSBonjourServices;
    return plistConfig;
  });
