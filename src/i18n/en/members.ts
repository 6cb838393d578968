export const members = {
  active: 'Members · {{count}}',
  invited: 'Invited · {{count}}',
  you: '{{name}} (you)',
  invitedChip: 'Invited',
  roleDescriptions: {
    owner: 'Has full control, and can hand over or delete the property.',
    manager: 'Can edit everything, and invite and remove people.',
    editor: 'Can add and edit items, documents and inspections.',
    viewer: 'Can see everything, including prices, but not change it.',
  },
  yourRole: 'Your role: {{role}}',
  alone: {
    title: 'Only you can see this property',
    message: 'Invite family, a tenant or your agent, and choose what each of them can do.',
  },
  actions: {
    invite: 'Invite someone',
    changeRole: 'Change role',
    resend: 'Resend invite',
    resendDetail: 'Emails it again and gives them {{count}} more days',
    revoke: 'Cancel invite',
    remove: 'Remove from property',
    leave: 'Leave this property',
  },
  revoke: {
    title: 'Cancel this invite?',
    message: '{{name}} will no longer be able to join {{property}}.',
    keep: 'Keep invite',
  },
  remove: {
    title: 'Remove {{name}}?',
    message:
      '{{property}} and its files will be cleared from their phone. What they added stays here.',
  },
  leave: {
    title: 'Leave {{property}}?',
    message:
      'Its records, files and reminders will be cleared from this phone. To come back, you will need a new invite.',
    confirm: 'Leave',
  },
  resent: 'Invite sent again',
  form: {
    title: 'Invite someone',
    role: 'What they can do',
    includeGroup: 'All of {{group}}',
    includeGroupDetail: 'One invite for {{count}} properties',
    send: 'Send invite',
    sent: 'Invite sent to {{email}}',
    emptyGroup: {
      title: 'Nothing to share here',
      message: 'This group has no property that you own or manage.',
    },
  },
  writes: {
    invite: 'Invite {{name}} to “{{property}}”',
    resend: 'Resend the invite to {{name}}',
    changeRole: 'Change the role of {{name}}',
    remove: 'Remove {{name}} from “{{property}}”',
    leave: 'Leave “{{property}}”',
  },
} as const
