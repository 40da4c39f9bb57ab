/** @file Watches src/ and test/fakes/. Expo watches only the workspaces by default. */

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../test/fakes'));

module.exports = config;
