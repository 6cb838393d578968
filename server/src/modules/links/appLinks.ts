import type { Configuration } from '@/configuration'

export const APP_URL_SCHEME = 'lintel'

/**
 * An HTTPS URL for mail, whose page opens `path` in the app. Mail clients strip links with a custom
 * scheme. `path` has no leading slash and may have a query, as in `inbox` or `inspections/<id>`.
 */
export function createAppLink(configuration: Configuration, path: string): string {
  return `${configuration.PUBLIC_URL}/open/${path}`
}
