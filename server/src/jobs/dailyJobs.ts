import type { Dependencies } from '@/dependencies'
import { deleteUndeliverableMail } from '@/mail/queue'
import { sendDigests } from '@/modules/alerts/digest'
import { deleteExpiredCodes } from '@/modules/accounts/codes'
import { purgeAccounts } from '@/modules/accounts/purge'
import { cleanUpFiles } from '@/modules/files/cleanUp'
import { expireOffers } from '@/modules/inbox/offers'
import { releaseDeletedPhotos } from '@/modules/inspections/service'
import { deleteExpiredIdempotencyKeys } from '@/modules/writes/cleanUp'
import { deleteExpiredRateLimits } from '@/security/rateLimit'

interface DailyJob {
  /** The hour of the day in UTC. */
  hour: number
  run: (dependencies: Dependencies) => Promise<void>
}

/** Each job derives its work from the current state, so one run catches up after missed days. */
export const dailyJobs: Record<string, DailyJob> = {
  expire_offers: { hour: 8, run: expireOffers },
  send_digests: { hour: 7, run: sendDigests },
  purge_accounts: { hour: 2, run: purgeAccounts },
  delete_undeliverable_mail: { hour: 3, run: deleteUndeliverableMail },
  delete_expired_codes: { hour: 3, run: deleteExpiredCodes },
  release_deleted_photos: { hour: 2, run: releaseDeletedPhotos },
  clean_up_files: { hour: 3, run: cleanUpFiles },
  delete_expired_idempotency_keys: { hour: 3, run: deleteExpiredIdempotencyKeys },
  delete_expired_rate_limits: { hour: 3, run: deleteExpiredRateLimits },
}
