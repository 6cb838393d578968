// Each export is one synced table, under the name that the server's pull gives it.
export * from './properties'
export * from './services'
export * from './inspections'
export * from './reviews'
export * from './sharing'
export * from './inventory'
export * from './scans'
