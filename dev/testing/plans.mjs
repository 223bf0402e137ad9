/** `tier` is "free", "essential" or "pro". `fields` can have seatCount, expiresAt and trialEndsAt. */
export async function setPlan(user, tier, fields) {
  await user.http.put("/dev/plan", { tier, ...fields });
}

export async function getPlan(user) {
  return (await user.http.get("/billing/plan")).data;
}

/** Makes `project` count as all of its owner's Free storage. */
export async function fillStorage(user, project) {
  await user.http.post(`/dev/projects/${project.id}/fill-storage`);
}
