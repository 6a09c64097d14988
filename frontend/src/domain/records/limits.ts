/** Limits that the app and the server both enforce. */
export const LIMITS = {
  nameLength: 60,
  shortTextLength: 120,
  noteLength: 2000,
  doseNumber: 99,
  listLength: 250,
  profilesPerFamily: 100,
  membersPerFamily: 50,
  recordsPerProfile: 2000,
  changesPerSyncRequest: 500,
  syncRequestBytes: 2 * 1024 * 1024,
  importedFileBytes: 10 * 1024 * 1024,
  deletedProfileRetentionDays: 30,
} as const;
