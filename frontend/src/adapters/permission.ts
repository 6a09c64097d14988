/** `undetermined`: the system prompt has not been answered yet. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
