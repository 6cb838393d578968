export { EditPropertyScreen, NewPropertyScreen } from './formScreens'
export { PropertiesScreen } from './PropertiesScreen'
export { PropertyScreen } from './PropertyScreen'
