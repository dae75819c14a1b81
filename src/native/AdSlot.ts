/** The release includes no ad SDK, so the slot stays collapsed. */
export function AdSlot(): null {
  return null;
}
