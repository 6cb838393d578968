import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { toggleElement } from '@domain/arrays'
import type { Schemas } from '@/api/types'
import { Avatar, Row, RowGroup, SectionHeader, Text } from '@/components/ui'

interface AccessListProps {
  senderName: string
  members: Schemas['HandoverPreview']['members']
  keptIds: string[]
  onChange: (keptIds: string[]) => void
}

/** Who can see the property after a handover. Other members stay only if they are checked. */
export function AccessList({
  senderName,
  members,
  keptIds,
  onChange,
}: AccessListProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <SectionHeader title={t('inbox.access.title')} />
      {members.length > 0 && <Text variant="detail">{t('inbox.access.keepHint')}</Text>}
      <RowGroup>
        <Row
          leading={<Avatar name={senderName} />}
          title={senderName}
          subtitle={t('inbox.access.senderDetail')}
        />
        {members.map(({ id, display_name, email, role }) => (
          <Row
            key={id}
            leading={<Avatar name={display_name} />}
            title={display_name}
            subtitle={`${t(`common.roles.${role}`)} · ${email}`}
            isChecked={keptIds.includes(id)}
            onPress={() => onChange(toggleElement(keptIds, id))}
          />
        ))}
      </RowGroup>
    </>
  )
}
