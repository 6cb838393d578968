export { Avatar } from './Avatar'
export { Button, IconButton } from './Button'
export { Card, Divider, RowGroup, RowGroupCell, SectionHeader } from './Card'
export { ChipRow, ChoiceChip, StatusChip } from './Chip'
export { ForbiddenScreen, MissingScreen, RecordFallbackScreen } from './fallbackScreens'
export { ChoiceField } from './fields/ChoiceField'
export { chooseCurrency, CurrencyField } from './fields/CurrencyField'
export { chooseDate, DateField } from './fields/DateField'
export { Field, getFrameClasses } from './fields/Field'
export { MoreDetails } from './fields/MoreDetails'
export { PickerField } from './fields/PickerField'
export { FormTextField, Input, SearchField, TextField } from './fields/TextField'
export { useDiscardGuard } from './fields/useDiscardGuard'
export {
  createOptionalText,
  createRequiredText,
  emailText,
  optionalAmountText,
} from './fields/validation'
export { GroupedList } from './GroupedList'
export { Icon, IconTile } from './Icon'
export { Illustration, LogoMark } from './Illustration'
export { Banner, Checkmark, ProgressBar, Stat, UpdatedAt } from './indicators'
export { chooseOption, type Option } from './overlays/chooseOption'
export { confirmAction, promptText, showMenu, type MenuAction } from './overlays/dialogs'
export { OverlayHost, showOverlay } from './overlays/OverlayHost'
export { runWithProgress, type TaskControls } from './overlays/runWithProgress'
export { Sheet, showSheet } from './overlays/Sheet'
export { Row, SwitchRow, ValueRow } from './Row'
export {
  ButtonRow,
  Footer,
  goBack,
  renderFormScrollView,
  Screen,
  ScreenBannerContext,
  ScrollScreen,
} from './Screen'
export { EmptyState, ErrorState, Skeleton } from './states'
export { TabStrip } from './TabStrip'
export { Text } from './Text'
export { showToast, ToastHost } from './toast'
export { Touchable } from './Touchable'
export { useAction, useErrorHandler } from './useAction'
export { useHardwareBack } from './useHardwareBack'
