import { usePathname } from 'expo-router'
import { useEffect, useImperativeHandle, useReducer, type ReactElement } from 'react'
import type { Camera, ViewfinderProps } from '@/platform/types'
import { drawReceipt } from '../drawings/receipt'
import { drawRoom } from '../drawings/room'
import { createPermissionGate, device, subscribeToDevice } from './device'

let captureCount = 0

const RECEIPT = {
  seller: 'Harbour Electrical',
  date: '4 January 2026',
  name: 'Cordless vacuum',
  price: '329.99',
}

function getNextImage(pathname: string): string {
  const scene = pathname === '/scan' ? drawReceipt(RECEIPT) : drawRoom(captureCount)
  const { cameraImages } = device
  return (
    cameraImages[captureCount % cameraImages.length] ??
    `data:image/svg+xml,${encodeURIComponent(scene)}`
  )
}

function Viewfinder({ ref, isTorchOn, onReady, onBarcode }: ViewfinderProps): ReactElement {
  const pathname = usePathname()
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0)
  useEffect(() => onBarcode && subscribeToDevice('barcode', onBarcode), [onBarcode])
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const uri = getNextImage(pathname)
      captureCount++
      rerender()
      return uri
    },
  }))
  const filter = isTorchOn ? 'brightness(1.3)' : undefined
  return (
    <img
      alt=""
      src={getNextImage(pathname)}
      onLoad={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', filter }}
    />
  )
}

export const camera: Camera = { ...createPermissionGate('cameraPermission'), Viewfinder }
