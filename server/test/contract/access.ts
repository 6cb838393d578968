// Who may perform an operation. `callerName` is one caller who may, and `refusals` has the expected
// status of each caller who may not.

const SIGNED_OUT = { anonymous: 401 }
const OUTSIDERS = { ...SIGNED_OUT, nonMember: 404, invited: 404, removed: 404 }
const HIDDEN_FROM_MEMBERS = { viewer: 404, editor: 404, manager: 404 }

export const ANYONE = { callerName: 'anonymous', refusals: {} }
export const SIGNED_IN = { callerName: 'owner', refusals: SIGNED_OUT }
export const MEMBERS = { callerName: 'owner', refusals: OUTSIDERS }
export const EDITORS = { callerName: 'owner', refusals: { ...OUTSIDERS, viewer: 403 } }
export const MANAGERS = { callerName: 'owner', refusals: { ...EDITORS.refusals, editor: 403 } }
export const OWNER = { callerName: 'owner', refusals: { ...MANAGERS.refusals, manager: 403 } }

/** A record of the owner's own account, whose existence no other caller learns. */
export const PRIVATE = { callerName: 'owner', refusals: { ...OUTSIDERS, ...HIDDEN_FROM_MEMBERS } }

export const SENDER_AND_RECIPIENT = {
  callerName: 'owner',
  refusals: { ...SIGNED_OUT, nonMember: 404, removed: 404, ...HIDDEN_FROM_MEMBERS },
}
export const RECIPIENT = {
  callerName: 'invited',
  refusals: { ...SENDER_AND_RECIPIENT.refusals, owner: 404 },
}
