export const EXERCISE_TITLE = 'Design a Case';
