import { skipToken } from "@reduxjs/toolkit/query";
import { useAppSelector } from "../../hooks/useStore";
import { selectArchiveQuery, useNeighboursQuery } from "../../utils/store/archive";

/** Each is absent at its end of the results. */
export interface Steps {
  onPrevious?: () => void;
  onNext?: () => void;
}

/** Steps through the Archive's current results. There are none for a null `id`. */
export function useNeighbours(id: string | null, show: (id: string) => void): Steps {
  const query = useAppSelector(selectArchiveQuery);
  const { currentData } = useNeighboursQuery(id === null ? skipToken : { query, id });
  const stepTo = (to?: string | null): (() => void) | undefined =>
    to ? () => show(to) : undefined;
  return { onPrevious: stepTo(currentData?.previous), onNext: stepTo(currentData?.next) };
}
