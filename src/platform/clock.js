/** The system clock, in epoch milliseconds. */
export const clock = { getNow: () => Date.now() };
