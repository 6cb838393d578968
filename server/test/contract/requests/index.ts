import { accountRequests } from './accounts'
import { inspectionRequests } from './inspections'
import { inventoryRequests } from './inventory'
import { sharingRequests } from './sharing'

/**
 * One valid request for each operation id, with who may send it. A request has `params`, `query`,
 * and a JSON `body`, a URL-encoded `form` or a `multipart` form. Its strings can be placeholders
 * (see `parsePlaceholder`), and `requires` names a fixture that no placeholder does.
 */
export const REQUESTS = {
  ...accountRequests,
  ...inventoryRequests,
  ...inspectionRequests,
  ...sharingRequests,
}
