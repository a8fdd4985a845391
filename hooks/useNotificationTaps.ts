export function useNotificationTaps(): void {}
