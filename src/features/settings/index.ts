export { SettingsProvider, useNotation, useSettings } from './SettingsProvider';
export { SettingsScreen } from './SettingsScreen';
