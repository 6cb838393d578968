export { ScanScreen } from './ScanScreen'
export { ScanTabScreen } from './ScanTabScreen'
