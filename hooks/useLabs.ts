import type { Lab } from "../contract/labs";
import { can } from "../contract/roles";
import { useLabsQuery } from "../utils/store/labs";

/** Null if the user is not in that lab, and undefined until the labs have been read. */
export function useLab(id: string | null): Lab | null | undefined {
  const { data: labs } = useLabsQuery();
  return labs && (labs.find((lab) => lab.id === id) ?? null);
}

export function usePostableLabs(): Lab[] {
  const { data: labs = [] } = useLabsQuery();
  return labs.filter(({ role }) => can(role, "post"));
}
