import type { AxiosInstance } from "axios";
import type { AccountApi } from "../types";

export function accountCalls(client: AxiosInstance): AccountApi {
  return {
    ping: async () => void (await client.get("/health")),
    register: async (registration) => (await client.post("/auth/register", registration)).data,
    login: async (credentials) => (await client.post("/auth/login", credentials)).data,
    logout: async () => void (await client.post("/auth/logout", {})),
    account: async () => (await client.get("/account")).data,
    setPreferences: async (preferences) => (await client.patch("/account", preferences)).data,
    deleteAccount: async () => void (await client.delete("/account")),
  };
}
