/** `tier` is "free", "essential" or "pro". `fields` can have seatCount, expiresAt and trialEndsAt. */
export async function setPlan(user, tier, fields) {
  await user.http.put("/dev/plan", { tier, ...fields });
}
