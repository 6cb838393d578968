// Preloaded into the server. While its storage directory holds a file named `full`, every write
// stream fails with ENOSPC. Mounting a small volume would need root.
import fs from 'node:fs'
import { syncBuiltinESMExports } from 'node:module'
import { join } from 'node:path'

const { createWriteStream } = fs

function failWrite(...parameters) {
  const error = new Error('ENOSPC: no space left on device, write')
  parameters.at(-1)(Object.assign(error, { code: 'ENOSPC', syscall: 'write' }))
}

fs.createWriteStream = (path, options) => {
  const isFull = fs.existsSync(join(process.env.STORAGE_DIRECTORY, 'full'))
  const fileSystem = isFull ? { ...fs, write: failWrite, writev: failWrite } : fs
  return createWriteStream(path, { ...options, fs: fileSystem })
}
syncBuiltinESMExports()
