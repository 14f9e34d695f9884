export type LinkState = 'connected' | 'connecting' | 'disconnected';
