import { PASSWORD } from '../../support/clients'
import { ANYONE, PRIVATE, SIGNED_IN } from '../access'
import { EDIT_TIME, getCreateFields, PAGE } from './shared'

const STRANGER = { email: '{stranger.email}' }
const PROFILE = { display_name: 'Robin Hale', default_currency: 'EUR' }
const CLAIM = { may_replace_account: false, default_currency: 'EUR' }
const SUBSCRIPTION = { token: '{subscription.token}' }

function buildLabelRequests(singularName, pluralName) {
  const fixture = singularName.toLowerCase()
  const params = { id: `{${fixture}.id}` }
  const name = 'Outdoors'
  return {
    [`list${pluralName}`]: { access: SIGNED_IN, query: PAGE },
    [`create${singularName}`]: { access: SIGNED_IN, body: { ...getCreateFields(fixture), name } },
    [`rename${singularName}`]: { access: PRIVATE, params, body: { ...EDIT_TIME, name } },
    [`delete${singularName}`]: { access: PRIVATE, params },
  }
}

export const accountRequests = {
  getHealth: { access: ANYONE },
  signUp: { access: ANYONE, body: { ...STRANGER, ...PROFILE, password: PASSWORD } },
  logIn: { access: ANYONE, body: { email: '{passwordUser.email}', password: PASSWORD } },
  sendSignInCode: { access: ANYONE, body: STRANGER },
  verifyEmail: {
    access: ANYONE,
    body: { email: '{signInCode.email}', code: '{signInCode.code}', ...CLAIM },
  },
  sendPasswordResetCode: { access: ANYONE, body: { email: '{nonMember.email}' } },
  resetPassword: {
    access: ANYONE,
    body: { email: '{resetCode.email}', code: '{resetCode.code}', new_password: PASSWORD },
  },
  logOut: { access: SIGNED_IN },
  openAppLink: {
    access: ANYONE,
    params: { '*': 'verify' },
    query: { ...STRANGER, code: '123456' },
  },

  getProfile: { access: SIGNED_IN },
  updateProfile: {
    access: SIGNED_IN,
    body: { ...EDIT_TIME, ...PROFILE, is_digest_enabled: false },
  },
  correctEmail: { access: SIGNED_IN, requires: 'unverifiedCaller', body: STRANGER },
  changePassword: { access: SIGNED_IN, body: { new_password: PASSWORD } },
  checkDeletion: { access: SIGNED_IN },
  requestDeletion: { access: SIGNED_IN },
  cancelDeletion: { access: SIGNED_IN },

  ...buildLabelRequests('Category', 'Categories'),
  ...buildLabelRequests('Brand', 'Brands'),
  ...buildLabelRequests('Group', 'Groups'),

  listAlerts: {
    access: SIGNED_IN,
    query: { ...PAGE, cursor: `2026-01-01_${PAGE.cursor}`, today: '2026-06-15' },
  },
  getUnsubscribePage: { access: ANYONE, params: SUBSCRIPTION },
  unsubscribeFromDigest: { access: ANYONE, params: SUBSCRIPTION },
  pullChanges: { access: SIGNED_IN, body: { cursors: { [PAGE.cursor]: 1 }, epoch: '{new.epoch}' } },
}
