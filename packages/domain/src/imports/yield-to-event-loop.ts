/** Lets the app render and handle touches in the middle of a long computation. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));
