export { optionsFromEnv } from './config/env.config';
export { resetPassword, startServer, type RunningServer, type ServerOptions } from './server';
