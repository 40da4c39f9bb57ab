/** @file Heart rate alerts, and the instants from which cooldowns and scans continue. */

import { z } from 'zod';

import { heartRateAlertSchema, type HeartRateAlert } from '../../domain/alerts/heartRateAlert';
import { getMonthShardKey, type Collection, type ValueDefinition } from '../store/collection';

export const heartRateAlertCollection: Collection<HeartRateAlert> = {
  name: 'heartRateAlerts',
  schema: heartRateAlertSchema,
  requiresConsent: true,
  getShardKey: getMonthShardKey,
};

/** It holds no reading and needs no consent, so that the cooldown always survives a restart. */
export const alertCooldownStartValue: ValueDefinition<number> = {
  name: 'alertCooldownStart',
  schema: z.number(),
  requiresConsent: false,
};

export const moveCooldownStartValue: ValueDefinition<number> = {
  name: 'moveCooldownStart',
  schema: z.number(),
  requiresConsent: false,
};

/** The synced history was searched for episodes up to this instant. */
export const alertScanCursorValue: ValueDefinition<number> = {
  name: 'alertScanCursor',
  schema: z.number(),
  requiresConsent: true,
};

export const dismissedAlertIdValue: ValueDefinition<string> = {
  name: 'dismissedAlertId',
  schema: z.string(),
  requiresConsent: true,
};
