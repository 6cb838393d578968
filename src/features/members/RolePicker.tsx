import type { LucideIcon } from 'lucide-react-native'
import Eye from 'lucide-react-native/icons/eye'
import KeyRound from 'lucide-react-native/icons/key-round'
import Pencil from 'lucide-react-native/icons/pencil'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Role } from '@domain/properties'
import { ASSIGNABLE_ROLES, type AssignableRole } from '@domain/sharing'
import { Row, RowGroup } from '@/components/ui'

export const ROLE_ICONS: Record<Role, LucideIcon> = {
  owner: KeyRound,
  manager: ShieldCheck,
  editor: Pencil,
  viewer: Eye,
}

interface RolePickerProps {
  value: Role
  onChange: (role: AssignableRole) => void
}

export function RolePicker({ value, onChange }: RolePickerProps): ReactElement {
  const { t } = useTranslation()
  return (
    <RowGroup>
      {ASSIGNABLE_ROLES.map((role) => (
        <Row
          key={role}
          role="radio"
          icon={ROLE_ICONS[role]}
          title={t(`common.roles.${role}`)}
          subtitle={t(`members.roleDescriptions.${role}`)}
          isChecked={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </RowGroup>
  )
}
