import type { ReactElement } from 'react'
import { useLiveQuery } from '@/session'
import { listEntryThreads } from './queries'
import { ThreadComments } from './ThreadComments'

interface EntryCommentsProps {
  entryId: string
  /** A correction made for late edits shares entry ids with the report that it supersedes. */
  inspectionId?: string
}

/** An entry's comments and replies, for its card. It renders nothing when there are none. */
export function EntryComments({ entryId, inspectionId }: EntryCommentsProps): ReactElement {
  const threads = useLiveQuery(listEntryThreads, entryId, inspectionId) ?? []
  // In a recycled list cell, the query keeps the previous entry's result until it has run again.
  const ownThreads = threads.filter((thread) => thread.entryId === entryId)
  return (
    <>
      {ownThreads.map((thread) => (
        <ThreadComments key={thread.id} thread={thread} />
      ))}
    </>
  )
}
