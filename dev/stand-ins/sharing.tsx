import { Button, showSheet, Text } from '@/components/ui'
import type { Sharing } from '@/platform/types'
import { device } from './device'

function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click()
}

export const sharing: Sharing = {
  async shareFile(sourceUri, { fileName }) {
    const uri = URL.createObjectURL(await (await fetch(sourceUri)).blob())
    device.shares.push({ uri, fileName })
    await showSheet('Share sheet', () => (
      <>
        <Text variant="strong">{fileName}</Text>
        <Button label="Save file" onPress={() => downloadFile(uri, fileName)} />
      </>
    ))
  },
  async shareText(text) {
    device.shares.push({ text })
    await showSheet('Share sheet', () => <Text selectable>{text}</Text>)
  },
}
