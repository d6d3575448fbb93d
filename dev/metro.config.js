const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [resolve(__dirname, '..')];
config.maxWorkers = phoneConfig.maxWorkers;
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
