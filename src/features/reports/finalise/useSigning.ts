import { replaceEqualDeep } from '@tanstack/react-query'
import { useMemo } from 'react'
import type { Party, Signer } from '@domain/inspections/types'
import { useAccount, useCurrentUser } from '@/session'
import { getCurrentInstant } from '@/sync/account'
import { buildReport, type Report } from '../report'
import { collectSignature } from './collectSignature'
import { deleteSignatures, storeSignatures, type Signatures } from './storedSignatures'

export interface Signing {
  /** The draft as it was at the first signature, so that later edits cannot slip under it. */
  report: Report
  isOutdated: boolean
  signers: Signer[]
  /** The inspector and the attendees who have not signed. */
  expectedParties: Party[]
  addSigner: (party: Party) => Promise<void>
  removeSigner: (signer: Signer) => Promise<void>
  clearSigners: () => Promise<void>
}

export function useSigning(currentReport: Report, signatures: Signatures | null): Signing {
  const account = useAccount()
  const user = useCurrentUser()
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
    await storeSignatures(account, { snapshot, entries: [...entries, { party, signer }] })
  }

  return {
    report,
    isOutdated: replaceEqualDeep(snapshot, currentReport.snapshot) !== snapshot,
    signers: entries.map(({ signer }) => signer),
    expectedParties: [inspector, ...attendees].filter(({ name }) => !signedNames.has(name)),
    addSigner,
    removeSigner: (signer) =>
      storeSignatures(account, {
        snapshot,
        entries: entries.filter((entry) => entry.signer !== signer),
      }),
    clearSigners: () => deleteSignatures(account, snapshot.id),
  }
}
