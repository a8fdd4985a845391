import * as yup from "yup";
import { LABEL_KINDS, type LabelKind, type LabelSubmission } from "./labels";
import { LIMITS } from "./limits";
import { choice, filledText, stamp, text } from "./values";

export function labelNameSchema(kind: LabelKind): yup.StringSchema<string> {
  return filledText(`A ${kind}'s name`, LIMITS.labelName[kind], `Give the ${kind} a name`);
}

export const labelSchema: yup.ObjectSchema<LabelSubmission> = yup.object({
  kind: choice("kind", LABEL_KINDS),
  name: yup.lazy((_name, { parent }) =>
    labelNameSchema(LABEL_KINDS.find((kind) => kind === parent?.kind) ?? "collection"),
  ),
  description: text("Description", LIMITS.description).default(""),
  createdAt: stamp("createdAt").required(),
  stamps: yup
    .object({ name: stamp("stamps.name"), description: stamp("stamps.description") })
    .typeError("stamps must be an object"),
});
