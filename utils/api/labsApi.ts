import type { Lab } from "../../contract/labs";

export interface LabsApi {
  labs(): Promise<Lab[]>;
}
