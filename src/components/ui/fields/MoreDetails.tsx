import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../Button'

/** Hides rare fields until asked. Set `isExpanded` when one of them has a value or an error. */
export function MoreDetails({
  isExpanded,
  children,
}: {
  isExpanded?: boolean
  children: ReactNode
}): ReactElement {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  if (isExpanded && !isOpen) setIsOpen(true)
  if (isOpen) return <>{children}</>
  return (
    <Button
      variant="plain"
      isCompact
      icon={ChevronDown}
      label={t('common.moreDetails')}
      onPress={() => setIsOpen(true)}
    />
  )
}
