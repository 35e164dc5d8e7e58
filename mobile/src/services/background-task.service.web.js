// The website alerts only while a tab is open: a closed one can be woken only by a push vendor.

export function defineBackgroundTask() {}

export async function setBackgroundTaskEnabled() {}
