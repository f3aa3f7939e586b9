export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };

export const getPermissionsAsync = jest.fn(() => Promise.resolve({ granted: true, canAskAgain: true }));
export const requestPermissionsAsync = jest.fn(() => Promise.resolve({ granted: true, canAskAgain: true }));
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(() => Promise.resolve(null));
export const scheduleNotificationAsync = jest.fn(() => Promise.resolve('identifier'));
export const dismissAllNotificationsAsync = jest.fn(() => Promise.resolve());
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
