export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const registerTaskAsync = jest.fn(() => Promise.resolve());
export const unregisterTaskAsync = jest.fn(() => Promise.resolve());
