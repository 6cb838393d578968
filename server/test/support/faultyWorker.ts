import workerpool from 'workerpool'
import { FIXED_EXTRACTION } from './fixedExtractor'

/** An extraction worker whose request's `path` says how to behave. */
workerpool.worker({
  extract({ path }) {
    if (path === 'crash') process.kill(process.pid, 'SIGKILL')
    if (path === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0)
    return { extraction: FIXED_EXTRACTION }
  },
})
