import { alarmSupport } from './alarm-support';

export const bootMs = (): number => alarmSupport.bootMs();
