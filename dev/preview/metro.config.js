const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');

const {addSvgTransformer} = require('../../metro.svg');

const config = addSvgTransformer(getDefaultConfig(__dirname));
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
