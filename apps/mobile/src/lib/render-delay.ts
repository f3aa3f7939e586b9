/** Just over one frame. */
export const RENDER_DELAY_MS = 20;

/** Lets a small update reach the screen before a large one starts. */
export const waitForRender = () => new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
