// The sign-in forms: what the server asks for, and where that server is.
import * as yup from "yup";
import { credentialsSchema, registrationSchema } from "../../contract/accountSchemas";
import { parseServerAddress } from "./serverAddress";

const server = yup.object({
  serverUrl: yup
    .string()
    .transform((typed: string) => parseServerAddress(typed) ?? "")
    .required("Enter your server's address, such as photos.example.org"),
});

export const signInForm = credentialsSchema.concat(server);
export const createForm = registrationSchema.concat(server);
