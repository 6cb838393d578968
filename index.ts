import { registerRootComponent } from 'expo'
import { createNativePlatform } from '@/platform/native'
import { createRoot } from '@/shell/createRoot'

registerRootComponent(createRoot(createNativePlatform()))
