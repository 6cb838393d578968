const { join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
config.watchFolders = ['src', 'domain', 'node_modules'].map((name) => join(__dirname, '..', name))

module.exports = config
