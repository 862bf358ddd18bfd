/** Joins the non-empty `parts`, as in "Left hand · Stiff · Like new". */
export const joinWithDots = (...parts) => parts.filter(Boolean).join(' · ');
