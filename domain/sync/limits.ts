/** The most events and records, together, in one push. */
export const MAX_PUSH_ENTRIES = 100;

export const ACT_COUNT = 7;
export const MAX_STEPS_PER_LESSON = 50;
export const MAX_TRIAL_HISTORY_LENGTH = 200;

export const LESSON_ID_PATTERN = /^m\d{2}-l\d$/;
export const STEP_ID_PATTERN = /^m\d{2}-l\d\.[\w.-]{1,80}$/;
export const SKILL_ID_PATTERN = /^[a-z][\w-]{0,39}$/;
export const REMINDER_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
