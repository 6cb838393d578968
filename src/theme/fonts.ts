import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium'
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold'
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular'
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold'
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular'
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold'

export const fontAssets = {
  DMSans_500Medium,
  DMSans_700Bold,
  SourceSans3_400Regular,
  SourceSans3_600SemiBold,
  SpaceMono_400Regular,
  SpaceMono_700Bold,
}
