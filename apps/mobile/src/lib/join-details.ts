/** Joins the non-empty `details` into one line of display text. */
export const joinDetails = (details: (string | null | false)[]) => details.filter(Boolean).join(' · ');
