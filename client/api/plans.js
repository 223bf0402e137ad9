/** @import { Entitlements, PlanResponse, PriceList, SeatResponse } from "./schema" */

/** @returns {Promise<Entitlements>} */
export async function getEntitlements(http, projectId) {
  return (await http.get(`/projects/${projectId}/entitlements`)).data;
}

/** @returns {Promise<PlanResponse>} */
export async function getPlan(http) {
  return (await http.get("/billing/plan")).data;
}

/** @returns {Promise<PriceList>} */
export async function getPriceList(http, seatCount) {
  return (await http.get("/billing/prices", { params: { seatCount } })).data;
}

/** @returns {Promise<PlanResponse>} */
export async function startTrial(http) {
  return (await http.post("/billing/trial")).data;
}

/** @returns {Promise<PlanResponse>} */
export async function applyPurchase(http, purchaseToken) {
  return (await http.post("/billing/purchases", { purchaseToken })).data;
}

/** @returns {Promise<SeatResponse[]>} */
export async function listSeats(http) {
  return (await http.get("/billing/seats")).data.items;
}

/** @returns {Promise<SeatResponse>} */
export async function assignSeat(http, email) {
  return (await http.post("/billing/seats", { email })).data;
}

/** @returns {Promise<SeatResponse>} */
export async function reassignSeat(http, seatId, email) {
  return (await http.post(`/billing/seats/${seatId}/reassign`, { email })).data;
}

export async function releaseSeat(http, seatId) {
  await http.delete(`/billing/seats/${seatId}`);
}
