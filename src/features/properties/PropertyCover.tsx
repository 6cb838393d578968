import type { ReactElement } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import type { PropertyType } from '@domain/properties'
import type { Schemas } from '@/api/types'
import { StoredImage } from '@/features/media'
import type { FileVariant } from '@/sync/fileStore'
import { useTheme } from '@/theme'

/** Paths in an 84 × 84 view box: the building's outline, then its doors and windows. */
const DRAWINGS: Record<PropertyType, { outline: string; openings: string }> = {
  house: {
    outline: 'M20 68V41L42 22l22 19v27zM15 45l27-23 27 23M54 32v-8h6v13',
    openings: 'M37 68V52h10v16zM25 47h7v7h-7zM52 47h7v7h-7z',
  },
  flat: {
    outline: 'M22 68V18h28v50zM50 68V34h14v34z',
    openings:
      'M28 25h5v5h-5zM39 25h5v5h-5zM28 36h5v5h-5zM39 36h5v5h-5zM28 47h5v5h-5zM39 47h5v5h-5zM33 68V58h6v10zM55 41h4v5h-4zM55 52h4v5h-4z',
  },
  commercial: {
    outline: 'M19 68V38h46v30zM15 39l5-14h44l5 14zM29 25l-2 14M42 25v14M55 25l2 14',
    openings: 'M25 46h18v13H25zM49 68V46h10v22z',
  },
}

interface PropertyCoverProps {
  property: Pick<Schemas['Property'], 'type' | 'cover_key'>
  variant?: FileVariant
  style: StyleProp<ViewStyle>
}

export function PropertyCover({ property, variant, style }: PropertyCoverProps): ReactElement {
  const { tw, colors } = useTheme()
  if (property.cover_key)
    return (
      <StoredImage
        storageKey={property.cover_key}
        variant={variant}
        style={[tw`rounded-input`, style]}
      />
    )
  const { outline, openings } = DRAWINGS[property.type]
  return (
    <View aria-hidden style={[tw`overflow-hidden rounded-input bg-accent-tint`, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 84 84"
        stroke={colors.accent}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={69} cy={16} r={5} fill={colors['accent-outline']} stroke="none" />
        <Path d={outline} fill={colors.surface} />
        <Path d={openings} fill={colors['accent-tint']} strokeWidth={1.25} />
        <Path d="M10 68h64" />
      </Svg>
    </View>
  )
}
