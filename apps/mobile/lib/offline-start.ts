/** A phone app has its code installed already. */
export function prepareOfflineStart(): void {}
