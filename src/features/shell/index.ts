export { AppThemeProvider } from './AppThemeProvider';
export { NotFoundScreen, RenderErrorScreen, RootErrorScreen } from './errorScreens';
export { StartupGuard } from './StartupGuard';
export { TabBar } from './TabBar';
