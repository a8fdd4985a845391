import * as yup from "yup";
import type { Credentials, Preferences, PushDevice, Registration } from "./accounts";
import { LIMITS } from "./limits";
import { choice, filledText, flag, text, tidying } from "./values";

export function normaliseEmail(typed: string): string {
  return typed.normalize("NFKC").trim().toLowerCase();
}

const email = filledText("E-mail", 254, "Enter your e-mail")
  .transform(tidying(normaliseEmail))
  .matches(/^[^\s@]+@[^\s@]+$/, "Enter an e-mail such as name@example.org");

const password = text("Password", 200).required("Enter your password");

export const credentialsSchema: yup.ObjectSchema<Credentials> = yup.object({ email, password });

export const registrationSchema: yup.ObjectSchema<Registration> = yup.object({
  displayName: filledText("Name", LIMITS.displayName, "Enter your name"),
  email,
  password: password.min(8, "Use a password of at least 8 characters"),
  backupOn: flag("backupOn"),
});

export const preferencesSchema: yup.ObjectSchema<Partial<Preferences>> = yup.object({
  notificationsOn: flag("notificationsOn"),
  backupOn: flag("backupOn"),
});

export const pushDeviceSchema: yup.ObjectSchema<PushDevice> = yup.object({
  platform: choice("platform", ["ios", "android"] as const),
  token: filledText("token", 1024, "token is missing").matches(
    /^[\w:.-]+$/,
    "This is not a push token",
  ),
});
