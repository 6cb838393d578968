import { MANAGERS, MEMBERS, OWNER, RECIPIENT, SENDER_AND_RECIPIENT, SIGNED_IN } from '../access'
import { EDIT_TIME, getCreateFields, getRecordParams, PAGE, PROPERTY } from './shared'

const INVITE = { id: '{invite.id}' }
const HANDOVER = { id: '{handover.id}' }
const INVITE_FIELDS = {
  ...getCreateFields('invite'),
  invite_email: '{stranger.email}',
  role: 'editor',
  message: 'Welcome',
}

export const sharingRequests = {
  listMembers: { access: MEMBERS, params: PROPERTY, query: PAGE },
  getMember: { access: MEMBERS, params: getRecordParams('member') },
  inviteMember: { access: MANAGERS, params: PROPERTY, body: INVITE_FIELDS },
  updateMember: {
    access: MANAGERS,
    params: getRecordParams('member'),
    body: { ...EDIT_TIME, role: 'editor' },
  },
  removeMember: { access: MANAGERS, params: getRecordParams('member') },
  resendInvite: { access: MANAGERS, params: getRecordParams('invite') },
  createInvite: {
    access: MANAGERS,
    body: {
      ...INVITE_FIELDS,
      group_name: 'Riverside',
      memberships: [{ id: '{new.member}', property_id: '{property.id}' }],
    },
  },
  acceptInvite: { access: RECIPIENT, params: INVITE },
  declineInvite: { access: RECIPIENT, params: INVITE },
  getInbox: { access: SIGNED_IN },

  startHandover: {
    access: OWNER,
    params: PROPERTY,
    body: {
      ...getCreateFields('handover'),
      to_email: '{stranger.email}',
      scope: 'selected',
      item_ids: ['{item.id}'],
      document_ids: ['{document.id}'],
      message: 'Enjoy the house',
    },
  },
  listHandovers: { access: MEMBERS, params: PROPERTY, query: PAGE },
  getHandover: { access: SENDER_AND_RECIPIENT, params: HANDOVER },
  getHandoverPreview: { access: SENDER_AND_RECIPIENT, params: HANDOVER },
  acceptHandover: {
    access: RECIPIENT,
    params: HANDOVER,
    body: { keep_member_ids: ['{member.id}'] },
  },
  declineHandover: { access: RECIPIENT, params: HANDOVER },
  cancelHandover: { access: OWNER, params: HANDOVER },
}
