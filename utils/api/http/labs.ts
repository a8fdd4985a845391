import type { AxiosInstance, Method } from "axios";
import type { LiveMessage } from "../../../contract/labs";
import type { LabsApi } from "../labsApi";

export function labsCalls(
  client: AxiosInstance,
  { serverUrl, token }: { serverUrl: string; token?: string | null },
): LabsApi {
  const send = async <Answer>(method: Method, url: string, data?: object): Promise<Answer> =>
    (await client.request<Answer>({ method, url, data })).data;

  return {
    labs: () => send("GET", "/labs"),
    createLab: (fields) => send("POST", "/labs", fields),
    joinLab: (code) => send("POST", "/labs/join", { code }),
    editLab: (id, edit) => send("PATCH", `/labs/${id}`, edit),
    regenerateCode: (id) => send("POST", `/labs/${id}/code`, {}),
    deleteLab: (id) => send("DELETE", `/labs/${id}`),
    markLabRead: (id) => send("POST", `/labs/${id}/read`, {}),

    members: (labId) => send("GET", `/labs/${labId}/members`),
    setRole: (labId, userId, role) => send("PATCH", `/labs/${labId}/members/${userId}`, { role }),
    removeMember: (labId, userId) => send("DELETE", `/labs/${labId}/members/${userId}`),

    feed: async (labId, since) =>
      (await client.get(`/labs/${labId}/feed`, { params: { since } })).data,
    addComment: (imageId, comment) => send("POST", `/images/${imageId}/comments`, comment),
    editComment: (id, body) => send("PATCH", `/comments/${id}`, { body }),
    deleteComment: (id) => send("DELETE", `/comments/${id}`),

    registerDevice: (device) => send("POST", "/devices", device),
    listen({ onMessage, onClose }) {
      const socket = new WebSocket(`${serverUrl.replace(/^http/, "ws")}/live`);
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = ({ data }) => onMessage(JSON.parse(data) as LiveMessage);
      socket.onclose = onClose;
      return () => {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },
  };
}
