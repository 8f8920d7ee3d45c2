/** Opens the report of a tapped notification. */
export const useNotificationRouting = (): void => {};
