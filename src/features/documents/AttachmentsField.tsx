import Paperclip from 'lucide-react-native/icons/paperclip'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { DocumentKind } from '@domain/inventory'
import { Button, Field, IconButton, Row, RowGroup } from '@/components/ui'
import { useTheme } from '@/theme'
import { DocumentThumbnail } from './DocumentRow'
import type { Attachment } from './mutations'
import { formatFileSize } from './presentation'
import { promptDocumentDetails } from './promptDocumentDetails'
import { useAttachmentMenu } from './useAttachmentMenu'

interface AttachmentsFieldProps {
  value: Attachment[]
  onChange: (attachments: Attachment[]) => void
  /** The kind that a new attachment starts with. */
  defaultKind?: DocumentKind
}

/** Nothing is saved until the form passes `value` to `buildAttachmentWrites`. */
export function AttachmentsField({
  value,
  onChange,
  defaultKind = 'receipt',
}: AttachmentsFieldProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const openAttachmentMenu = useAttachmentMenu()

  function addAttachments(): Promise<void> {
    const attachments = [...value]
    return openAttachmentMenu({
      title: t('documents.addAttachment'),
      kind: defaultKind,
      onAttachment(attachment) {
        attachments.push(attachment)
        onChange([...attachments])
      },
    })
  }

  async function editDetails(attachment: Attachment): Promise<void> {
    const details = await promptDocumentDetails(attachment)
    onChange(value.map((other) => (other === attachment ? { ...other, ...details } : other)))
  }

  return (
    <Field label={t('documents.attachments')}>
      {value.length > 0 && (
        <RowGroup>
          {value.map((attachment) => (
            <View key={attachment.id} style={tw`-mr-3 flex-row items-center`}>
              <View style={tw`flex-1`}>
                <Row
                  leading={<DocumentThumbnail document={attachment} />}
                  title={attachment.title}
                  subtitle={`${t(`documents.kinds.${attachment.kind}`)} · ${formatFileSize(attachment.size_bytes)}`}
                  // A saved document has a `property_id`, and is edited in its viewer.
                  onPress={'property_id' in attachment ? undefined : () => editDetails(attachment)}
                />
              </View>
              <IconButton
                icon={X}
                color="secondary"
                label={t('documents.removeAttachment', { title: attachment.title })}
                onPress={() => onChange(value.filter((other) => other !== attachment))}
              />
            </View>
          ))}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        isCompact
        icon={Paperclip}
        label={t('documents.addAttachment')}
        onPress={addAttachments}
      />
    </Field>
  )
}
