import { useEffect, type ReactElement } from 'react'
import { showOverlay } from '@/components/ui'
import { ReportPhotoViewer } from '@/features/reports'
import { useLiveQuery } from '@/session'
import type { DraftScope } from '../draftScope'
import { listPhotos } from '../queries'
import { PhotoToolbar } from './PhotoToolbar'
import type { PhotoParent } from './usePhotoAdder'

interface PhotoEditorProps {
  scope: DraftScope
  parent: PhotoParent
  initialIndex: number
  onClose: () => void
}

function PhotoEditor({
  scope,
  parent,
  initialIndex,
  onClose,
}: PhotoEditorProps): ReactElement | null {
  const photos = useLiveQuery(listPhotos, scope.draft.id, parent.id) ?? parent.photos
  const isEmpty = photos.length === 0
  useEffect(() => {
    if (isEmpty) onClose()
  }, [isEmpty, onClose])
  if (isEmpty) return null

  return (
    <ReportPhotoViewer
      photos={photos.map((photo) => ({ title: parent.name, photo }))}
      initialIndex={initialIndex}
      renderTools={(photo) => <PhotoToolbar scope={scope} photo={photo} />}
      onClose={onClose}
    />
  )
}

/** Opens a parent's photos full screen. It closes when the last one is moved or deleted. */
export function showPhotoEditor(
  scope: DraftScope,
  parent: PhotoParent,
  initialIndex: number,
): Promise<void> {
  return showOverlay((close) => (
    <PhotoEditor
      scope={scope}
      parent={parent}
      initialIndex={initialIndex}
      onClose={() => close()}
    />
  ))
}
