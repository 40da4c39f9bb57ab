/** @file The translations of one language, with one module per feature. */

export { activity } from './activity';
export { battery } from './battery';
export { breathing } from './breathing';
export { common } from './common';
export { consent } from './consent';
export { cycle } from './cycle';
export { healthStore } from './healthStore';
export { heart } from './heart';
export { insight } from './insight';
export { medications } from './medications';
export { metrics } from './metrics';
export { more } from './more';
export { patterns } from './patterns';
export { privacy } from './privacy';
export { profile } from './profile';
export { reminders } from './reminders';
export { reports } from './reports';
export { ring } from './ring';
export { sleep } from './sleep';
export { storage } from './storage';
export { today } from './today';
export { welcome } from './welcome';
export { workout } from './workout';
