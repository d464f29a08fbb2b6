import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App.js';
import { resolveApiUrl } from './src/lib/resolveApiUrl.js';
import { createDeviceServices } from './src/services/deviceServices.js';
import { createVesselApi } from './src/services/vesselApi.js';

const bundleHostUri = Constants.expoConfig.hostUri ?? globalThis.location?.host;
const baseUrl = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, bundleHostUri);
const services = { ...createDeviceServices(), vesselApi: createVesselApi({ baseUrl }) };

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
