import type { ReactElement } from 'react'
import { Checkmark } from './indicators'
import { Row, type RowProps } from './Row'
import { Touchable } from './Touchable'

interface CheckRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isChecked: boolean
  onPress: () => void
  /** `radio` when only one row of its group can be checked. */
  role?: 'checkbox' | 'radio'
}

export function CheckRow({
  isChecked,
  onPress,
  role = 'checkbox',
  ...rowProps
}: CheckRowProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <Row {...rowProps} trailing={<Checkmark isChecked={isChecked} />} />
    </Touchable>
  )
}
