import { useCallback, useState } from "react";
import type { ArchiveQuery } from "../../utils/db/archiveQuery";

/** The ids of the selected images, or null while not selecting. */
export type Selected = ReadonlySet<string> | null;

interface Selection {
  selected: Selected;
  select: (ids: string[] | null) => void;
  toggle: (id: string) => void;
}

/** A new query empties the selection, so that no action reaches an image that it does not show. */
export function useSelection(query: ArchiveQuery): Selection {
  const [selected, setSelected] = useState<Selected>(null);
  const [madeIn, setMadeIn] = useState(query);
  if (madeIn !== query) {
    setMadeIn(query);
    setSelected(selected && new Set());
  }

  const select = useCallback((ids: string[] | null) => setSelected(ids && new Set(ids)), []);
  const toggle = useCallback((id: string) => {
    setSelected((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);
  return { selected, select, toggle };
}
