import { router, useIsFocused, useLocalSearchParams } from 'expo-router'
import { useCallback, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorHandler } from '@/components/ui'
import { usePlatform } from '@/platform/context'
import type { LocalLink } from './queries'

/**
 * Returns the function that opens the share sheet with a link. It also opens the sheet once for the
 * link in the route's `share` parameter, as soon as the server has given that link its path.
 */
export function useLinkSharing(
  links: LocalLink[],
  title: string,
  property: string,
): (path: string) => Promise<void> {
  const { t } = useTranslation()
  const { sharing, apiUrl } = usePlatform()
  const handleError = useErrorHandler()
  const isFocused = useIsFocused()
  const { share } = useLocalSearchParams<{ share?: string }>()
  const newPath = links.find((link) => link.id === share)?.path

  const shareLink = useCallback(
    (path: string) =>
      sharing.shareText(t('reviews.link.shareText', { title, property, url: apiUrl + path })),
    [apiUrl, property, sharing, t, title],
  )

  useEffect(() => {
    if (!newPath || !isFocused) return
    router.setParams({ share: '' })
    shareLink(newPath).catch(handleError)
  }, [handleError, isFocused, newPath, shareLink])

  return shareLink
}
