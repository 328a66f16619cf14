import 'expo-dev-client';
import { createApp } from '@travel-safety/app/src/create-app';
import { createDeviceServices } from '@travel-safety/app/src/device/create-device-services';
import { createSandboxPurchaseService } from '@travel-safety/dev-sandbox-store/purchase-service';
import { registerRootComponent } from 'expo';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(createApp({ ...services, purchases: createSandboxPurchaseService(services) }));
