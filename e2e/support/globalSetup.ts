import { exportPreview, startServices } from './services'

export default async function setUpServices() {
  exportPreview()
  return (await startServices()).stop
}
