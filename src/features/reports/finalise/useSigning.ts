import { replaceEqualDeep } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import type { Party, Signer, Snapshot } from '@domain/inspections/types'
import { useAccount, useCurrentUser } from '@/session'
import { getCurrentInstant } from '@/sync/account'
import { buildReport, type Report } from '../report'
import { collectSignature } from './collectSignature'

export interface Signing {
  /** The draft as it was at the first signature, so that later edits cannot slip under it. */
  report: Report
  isOutdated: boolean
  signers: Signer[]
  /** The inspector and the attendees who have not signed. */
  expectedParties: Party[]
  addSigner: (party: Party) => Promise<void>
  removeSigner: (signer: Signer) => void
  clearSigners: () => void
}

interface Signatures {
  snapshot: Snapshot
  /** Each signer with the party that the form started from, since the name can be edited there. */
  entries: { party: Party; signer: Signer }[]
}

export function useSigning(currentReport: Report): Signing {
  const account = useAccount()
  const user = useCurrentUser()
  const [signatures, setSignatures] = useState<Signatures>()
  const entries = signatures?.entries ?? []
  const snapshot = signatures?.entries.length ? signatures.snapshot : currentReport.snapshot
  const report = useMemo(() => buildReport(snapshot, null), [snapshot])

  const inspector: Party = { name: snapshot.inspector_name ?? user.display_name, role: 'inspector' }
  const signedNames = new Set(entries.flatMap(({ party, signer }) => [party.name, signer.name]))
  const attendees = snapshot.attendees.filter(({ name }) => name !== inspector.name)

  async function addSigner(party: Party): Promise<void> {
    const signedParty = await collectSignature(report, party)
    if (!signedParty) return
    const signer = { ...signedParty, signed_at: getCurrentInstant(account) }
    setSignatures({ snapshot, entries: [...entries, { party, signer }] })
  }

  return {
    report,
    isOutdated: replaceEqualDeep(snapshot, currentReport.snapshot) !== snapshot,
    signers: entries.map(({ signer }) => signer),
    expectedParties: [inspector, ...attendees].filter(({ name }) => !signedNames.has(name)),
    addSigner,
    removeSigner: (signer) =>
      setSignatures({ snapshot, entries: entries.filter((entry) => entry.signer !== signer) }),
    clearSigners: () => setSignatures(undefined),
  }
}
