import { getLocales } from 'expo-localization'

/** The default currency of a new account. Without one, the server chooses. */
export function getDeviceCurrency(): string | undefined {
  return getLocales()[0].currencyCode ?? undefined
}
