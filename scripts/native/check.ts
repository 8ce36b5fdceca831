// `npm run check:native`: checks the iOS and Android builds as far as possible without their SDKs.
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { exportBundles, listBundleErrors } from './bundles'
import { APP_DIRECTORY } from './expo'
import { prebuildAppCopy } from './prebuild'

function checkPrebuild(): void {
  const copyDirectory = mkdtempSync(path.join(tmpdir(), 'tidings-prebuild-'))
  try {
    prebuildAppCopy(copyDirectory)
    console.log('Prebuild: generated the iOS and Android projects')
  } finally {
    rmSync(copyDirectory, { recursive: true })
  }
}

function checkBundles(): void {
  for (const bundle of exportBundles(path.join(APP_DIRECTORY, 'dist'))) {
    console.log(`${bundle.platform}: ${bundle.megabytes.toFixed(2)} MB of Hermes bytecode`)
    for (const message of listBundleErrors(bundle)) {
      console.error(`Error: ${bundle.platform}: ${message}`)
      process.exitCode = 1
    }
  }
}

checkPrebuild()
checkBundles()
