// Writes the browser preview's release bundle, which `serve.js --static` serves.
const fs = require('node:fs')
const path = require('node:path')
const Metro = require('metro')

const config = require('./metro.config')

const outputDirectory = path.join(config.projectRoot, 'build/preview')

fs.mkdirSync(outputDirectory, { recursive: true })
Metro.runBuild(config, {
  entry: 'dev/web/index.js',
  platform: 'web',
  dev: false,
  minify: false,
  out: path.join(outputDirectory, 'index.js')
})
