/** @file The instant and zone at which tests start: a Friday morning. */

export const DEFAULT_NOW = '2027-01-08T09:30:00+01:00';
export const DEFAULT_TIME_ZONE = 'Europe/Madrid';
