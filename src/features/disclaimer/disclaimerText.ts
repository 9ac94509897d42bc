// Imports no React Native, so that the export document can load it in Node.

export const DISCLAIMER_TITLE = 'For educational use only';

export const DISCLAIMER_MESSAGE =
  'Confirm every design with a qualified instructor or dentist before any clinical use.';
