/** `tier` is "free", "essential" or "pro". `fields` can have seatCount, expiresAt and trialEndsAt. */
export async function setPlan(user, tier, fields) {
  await user.http.put("/dev/plan", { tier, ...fields });
}

/** Buys a renewing subscription in the fake store. */
export async function purchasePlan(user, tier) {
  await user.http.post("/billing/purchases", (await user.http.post("/dev/store/purchases", { tier })).data);
}

export async function getPlan(user) {
  return (await user.http.get("/billing/plan")).data;
}

/** Makes `project` count as all of its owner's Free storage. */
export async function fillStorage(user, project) {
  await user.http.post(`/dev/projects/${project.id}/fill-storage`);
}
