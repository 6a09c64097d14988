/** `year.month.day.sequence`. Raise it with every change of the dataset that users should receive. */
export const RULES_VERSION = '2027.01.10.4';
