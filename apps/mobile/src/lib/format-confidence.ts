/** Formats a probability as a whole percentage, but never as 0% or 100%, which would claim certainty. */
export function formatConfidence(confidence: number): string {
  const percent = Math.round(confidence * 100);
  return percent < 1 ? '<1%' : `${Math.min(percent, 99)}%`;
}
