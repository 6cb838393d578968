import { Camera as CameraModule, CameraView, type BarcodeType } from 'expo-camera'
import { useImperativeHandle, useRef, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { Camera, ViewfinderProps } from '../types'
import { toPermissionStatus } from './permissions'

const BARCODE_TYPES: BarcodeType[] = [
  'code128',
  'code39',
  'code93',
  'datamatrix',
  'qr',
  'ean13',
  'itf14',
  'upc_a',
]

function Viewfinder({ ref, isTorchOn, onReady, onBarcode }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null)
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called after the camera unmounted')
      return (await cameraRef.current.takePictureAsync({ quality: 0.9 })).uri
    },
  }))
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      barcodeScannerSettings={onBarcode && { barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data))}
    />
  )
}

export const camera: Camera = {
  getPermission: () => CameraModule.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => CameraModule.requestCameraPermissionsAsync().then(toPermissionStatus),
  Viewfinder,
}
