import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { createRoot } from '@/shell/createRoot'
import { createPreviewPlatform } from './stand-ins'

void createPreviewPlatform().then((platform) => registerRootComponent(createRoot(platform)))
