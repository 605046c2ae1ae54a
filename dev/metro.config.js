const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const repositoryRoot = path.dirname(__dirname);
config.transformer.getTransformOptions = require('../metro.config').transformer.getTransformOptions;
config.watchFolders = [repositoryRoot];
config.resolver.blockList = [config.resolver.blockList, /\/server\/\.venv\//].flat();

module.exports = config;
