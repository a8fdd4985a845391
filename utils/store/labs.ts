import type { Lab } from "../../contract/labs";
import { readLabs } from "../db/labs";
import { queries } from "./queries";

export const { useLabsQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    labs: build.query<Lab[], void>({
      query:
        () =>
        ({ archive }) =>
          readLabs(archive.db),
      providesTags: ["labs"],
    }),
  }),
});
