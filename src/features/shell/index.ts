export { AppThemeProvider } from './AppThemeProvider';
export { NotFoundScreen, RenderErrorScreen } from './errorScreens';
export { StartupGuard } from './StartupGuard';
export { TabBar } from './TabBar';
