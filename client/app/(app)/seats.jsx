import { BlocksSkeleton } from "../../components/account/BlocksSkeleton";
import { OfflineBanner } from "../../components/app/OfflineBanner";
import { Screen } from "../../components/app/Screen";
import { ScreenHeader } from "../../components/app/ScreenHeader";
import { SeatList } from "../../components/plans/SeatList";
import { QueryFallback } from "../../components/ui/QueryFallback";
import { usePlan } from "../../hooks/plans/usePlan";
import { useSeats } from "../../hooks/plans/useSeats";

export default function SeatsScreen() {
  const planQuery = usePlan();
  const seatsQuery = useSeats();
  const unloadedQuery = [planQuery, seatsQuery].find((query) => !query.data);
  return (
    <Screen>
      <ScreenHeader title="Team seats" />
      {!unloadedQuery && <OfflineBanner message="You’re offline. Changing seats needs a connection." />}
      {unloadedQuery ? (
        <QueryFallback
          query={unloadedQuery}
          subject="your seats"
          skeleton={<BlocksSkeleton label="Loading seats" blockClassNames={["h-24", "h-4 w-1/4", "h-48"]} />}
        />
      ) : (
        <SeatList subscription={planQuery.data.subscription} seats={seatsQuery.data} />
      )}
    </Screen>
  );
}
