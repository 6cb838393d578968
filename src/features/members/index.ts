export { InviteScreen } from './InviteScreen'
export { MembersTab } from './MembersTab'
export { ROLE_ICONS } from './RolePicker'
export { useLeaveProperty } from './useMemberActions'
