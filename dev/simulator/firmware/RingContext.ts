/** @file The types that the firmware's request handlers share. */

import type { Clock } from '../../../src/platform/Clock';
import type { Packet } from '../packets';
import type { RingModel } from '../ringModels';
import type { Random } from '../wearer/random';
import type { Wearer } from '../wearer/wearer';
import type { RingState } from './ringState';

export type RingContext = {
  clock: Clock;
  model: RingModel;
  bulkPacketSize: number;
  sendsNotifications: boolean;
  random: Random;
  state: RingState;
  wearer: Wearer;
};

/** `payload` is a command frame without its opcode, or the body of a bulk message. */
export type RequestHandler = (payload: DataView) => Packet[];
