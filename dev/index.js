import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { deviceServices } from '@/services/deviceServices';

function DevApp() {
  return <App services={deviceServices} />;
}

registerRootComponent(DevApp);
