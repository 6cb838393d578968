import MessageSquare from 'lucide-react-native/icons/message-square'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StatusChip } from '@/components/ui'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { countComments, listLinks } from './queries'
import { describeReview } from './status'

/** A final report's review state, for its card in a list. Empty until the report is sent. */
export function ReviewChips({ inspectionId }: { inspectionId: string }): ReactElement | null {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const links = useLiveQuery(listLinks, inspectionId)
  const count = useLiveQuery(countComments, inspectionId)
  if (!links?.length) return null
  const isAcknowledged = links.some((link) => link.acknowledged_at)
  return (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      <StatusChip
        tone={isAcknowledged ? 'success' : 'secondary'}
        label={describeReview(links, new Date())}
      />
      {!!count && (
        <StatusChip
          tone="accent"
          icon={MessageSquare}
          label={t('reviews.commentCount', { count })}
        />
      )}
    </View>
  )
}
