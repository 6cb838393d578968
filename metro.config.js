const { join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
const escapedServerDirectory = join(__dirname, 'server', '/').replace(/\W/g, '\\$&')
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${escapedServerDirectory}`),
].flat()

module.exports = config
