export { DesignEditor } from './DesignEditor';
export { DesignerScreen } from './DesignerScreen';
export { HistoryButtons } from './HistoryButtons';
