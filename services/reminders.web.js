// A browser cannot schedule a notification, so reminders come on the phone only.

export const readPermission = async () => 'unavailable';
export const askPermission = readPermission;
export const setReminders = async () => {};
