/** iOS allows local cleartext traffic in every build, so a release build refuses it here. */
export function resolveApiUrl(configuredUrl: string | undefined, isDevelopment: boolean): string {
  if (!configuredUrl) throw new Error('EXPO_PUBLIC_API_URL is not set')
  if (!isDevelopment && !configuredUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://; received ${configuredUrl}`)
  }
  return configuredUrl.replace(/\/$/, '')
}
