import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { deviceServices } from '@/services/deviceServices';

function ProductionApp() {
  return <App services={deviceServices} />;
}

registerRootComponent(ProductionApp);
