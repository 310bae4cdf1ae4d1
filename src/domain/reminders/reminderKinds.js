/** Days without activity after which a sent estimate counts as quiet. */
export const QUIET_DAY_COUNT = 7;

/** Days before `validUntil` from which a sent estimate counts as expiring. */
export const EXPIRING_DAY_COUNT = 2;

/** Days after the last backup at which the next one is due. */
export const BACKUP_DAY_COUNT = 7;

export const DEFAULT_REMINDER_SWITCHES = { quiet: true, expiring: true, backup: true };
