/** @file Adds src/ to the watched directories. Expo watches only the workspaces by default. */

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '../src'));

module.exports = config;
