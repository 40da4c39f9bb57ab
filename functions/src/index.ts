/** @file The callable functions. */

import { initializeApp } from 'firebase-admin/app';

initializeApp();
