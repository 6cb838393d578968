import CircleMinus from 'lucide-react-native/icons/circle-minus'
import CircleOff from 'lucide-react-native/icons/circle-off'
import CirclePlus from 'lucide-react-native/icons/circle-plus'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type GestureResponderEvent } from 'react-native'
import type { Photo, Ring } from '@domain/inspections/types'
import { Button, showOverlay, Text } from '@/components/ui'
import { DarkFrame, type Size } from '@/features/media'
import { ReportPhoto } from '@/features/reports'
import { useTheme } from '@/theme'
import { fitPhoto, toRingCentre } from './ringGeometry'
import { ToolButton } from './ToolButton'

const DEFAULT_RING: Ring = { x: 0.5, y: 0.5, radius: 0.15 }
const RADIUS_FACTOR = 1.3
const MIN_RADIUS = 0.06
const MAX_RADIUS = 0.4

function RingEditor({
  photo,
  close,
}: {
  photo: Photo
  close: (ring?: Ring | null) => void
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const [ring, setRing] = useState(photo.ring ?? DEFAULT_RING)
  const [frame, setFrame] = useState<Size>()
  const size = frame && fitPhoto(photo, frame)

  function moveRing({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    if (!size) return
    const point = { x: locationX / size.width, y: locationY / size.height }
    setRing({ ...ring, ...toRingCentre(point, photo.rotation) })
  }

  return (
    <DarkFrame title={t('inspections.photos.markTitle')} onClose={() => close()}>
      <View
        style={tw`flex-1 items-center justify-center overflow-hidden`}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        {size && (
          <View>
            <ReportPhoto photo={{ ...photo, ring }} variant="original" style={size} />
            {/* It has no children, so a touch's location is always relative to the photo. */}
            <View
              testID="ring-surface"
              style={tw`absolute inset-0`}
              onStartShouldSetResponder={() => true}
              onResponderGrant={moveRing}
              onResponderMove={moveRing}
            />
          </View>
        )}
      </View>
      <View style={tw`gap-2 p-4`}>
        <Text variant="detail" color="white" style={tw`text-center`}>
          {t('inspections.photos.markHint')}
        </Text>
        <View style={tw`flex-row`}>
          <ToolButton
            icon={CircleMinus}
            label={t('inspections.photos.smallerRing')}
            isDisabled={ring.radius <= MIN_RADIUS}
            onPress={() => setRing({ ...ring, radius: ring.radius / RADIUS_FACTOR })}
          />
          <ToolButton
            icon={CirclePlus}
            label={t('inspections.photos.largerRing')}
            isDisabled={ring.radius >= MAX_RADIUS}
            onPress={() => setRing({ ...ring, radius: ring.radius * RADIUS_FACTOR })}
          />
          {photo.ring && (
            <ToolButton
              icon={CircleOff}
              label={t('inspections.photos.removeRing')}
              onPress={() => close(null)}
            />
          )}
        </View>
        <Button label={t('inspections.photos.saveRing')} onPress={() => close(ring)} />
      </View>
    </DarkFrame>
  )
}

/** Resolves to the new ring, to null when it is removed, or to undefined when dismissed. */
export function editRing(photo: Photo): Promise<Ring | null | undefined> {
  return showOverlay<Ring | null>((close) => <RingEditor photo={photo} close={close} />)
}
