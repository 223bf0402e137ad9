import { useInfiniteQuery } from "@tanstack/react-query";

import { listDailyLogDays } from "../../api/dailyLog";
import { getProjectKey } from "../../api/queryKeys";
import { usePagedItems } from "../usePagedItems";
import { useUserServices } from "../useSession";

export function useDailyLog(project) {
  const { http } = useUserServices();
  const query = useInfiniteQuery({
    queryKey: getProjectKey(project.id, "dailyLog"),
    queryFn: ({ pageParam: cursor }) => listDailyLogDays(http, project.id, { cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: !project.isPending,
  });
  const { items: days, loadNextPage } = usePagedItems(query);

  return { query, days, loadNextPage };
}
