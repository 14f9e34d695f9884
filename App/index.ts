import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import * as z from 'zod';
import { App } from '@/App';
import { startEngineUnattended } from '@/services/engine.service';

// The page's security policy forbids generated code, and zod's attempt at it is logged as an error.
if (Platform.OS === 'web') z.config({ jitless: true });

// The system can start the app in the background, where no component is ever mounted.
startEngineUnattended();
registerRootComponent(App);
