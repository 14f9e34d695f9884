import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { startEngineUnattended } from '@/services/engine.service';

// The system can start the app in the background, where no component is ever mounted.
startEngineUnattended();
registerRootComponent(App);
