/** @import { DailyLogPage } from "./schema" */

/** @returns {Promise<DailyLogPage>} */
export async function listDailyLogDays(http, projectId, params) {
  return (await http.get(`/projects/${projectId}/daily-log`, { params })).data;
}
