import { useMemo, useState, type Dispatch, type ReactElement, type SetStateAction } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useTheme } from '@/theme'
import { SignatureInk } from '../views/SignerRow'
import {
  addPoint,
  SIGNATURE_HEIGHT,
  SIGNATURE_WIDTH,
  toSignature,
  toSignaturePoint,
  type Point,
  type Stroke,
} from './strokes'

interface SignaturePadProps {
  strokes: Stroke[]
  onChange: Dispatch<SetStateAction<Stroke[]>>
}

export function SignaturePad({ strokes, onChange }: SignaturePadProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const [padWidth, setPadWidth] = useState(SIGNATURE_WIDTH)

  const gesture = useMemo(() => {
    const addTouch = (touch: Point, isNewStroke: boolean): void =>
      onChange((previous) => addPoint(previous, toSignaturePoint(touch, padWidth), isNewStroke))
    // With no minimum distance it activates before the surrounding scroll view does.
    return Gesture.Pan()
      .withTestId('signature')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((touch) => addTouch(touch, true))
      .onUpdate((touch) => addTouch(touch, false))
  }, [onChange, padWidth])

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('reports.signing.pad')}
        onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        style={[
          tw`w-full overflow-hidden rounded-input border border-outline bg-white`,
          { aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT },
        ]}
      >
        <View style={tw`absolute bottom-1/4 left-6 right-6 h-px bg-secondary opacity-50`} />
        <SignatureInk signature={toSignature(strokes)} strokeWidth={4} />
      </View>
    </GestureDetector>
  )
}
