import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import type { Signature, Signer } from '@domain/inspections/types'
import { Row } from '@/components/ui'
import { formatDateTime } from '@/lib/dates'
import { useTheme } from '@/theme'

/** Black ink, for a white background in both themes. Fills its parent. */
export function SignatureInk({
  signature,
  strokeWidth,
}: {
  signature: Signature
  strokeWidth: number
}): ReactElement {
  const { colors } = useTheme()
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${signature.width} ${signature.height}`}
    >
      <Path
        d={signature.path}
        fill="none"
        stroke={colors.black}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  )
}

export function SignerRow({
  signer,
  trailing,
}: {
  signer: Signer
  trailing?: ReactNode
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <Row
      title={signer.name}
      subtitle={`${t(`reports.roles.${signer.role}`)} · ${formatDateTime(signer.signed_at)}`}
      leading={
        <View
          accessible
          role="img"
          aria-label={t('reports.signing.image', { name: signer.name })}
          style={tw`h-10 w-18 overflow-hidden rounded-input border border-outline bg-white`}
        >
          <SignatureInk signature={signer.signature} strokeWidth={10} />
        </View>
      }
      trailing={trailing}
    />
  )
}
