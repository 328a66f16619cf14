import { registerRootComponent } from 'expo';
import { createApp } from './create-app';
import { createDeviceServices } from './device/create-device-services';

registerRootComponent(createApp(createDeviceServices(process.env.EXPO_PUBLIC_API_URL)));
