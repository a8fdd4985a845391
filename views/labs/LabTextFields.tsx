import type { ReactNode } from "react";
import { TextField } from "../../components/TextField";

export function LabTextFields(): ReactNode {
  return (
    <>
      <TextField name="name" label="Name" placeholder="Year 9 biology" autoComplete="off" />
      <TextField
        multiline
        name="description"
        label="Description"
        placeholder="What the lab is for (optional)"
      />
    </>
  );
}
