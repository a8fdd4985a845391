// Everything that the app asks of a server. Every call rejects with an ApiError.
import type {
  Credentials,
  Preferences,
  Registration,
  SignedIn,
  User,
} from "../../contract/accounts";
import type { Changes } from "../../contract/changes";
import type {
  FilePart,
  ImageEdit,
  ImageRecord,
  ImageSubmission,
  UploadState,
} from "../../contract/images";
import type { LabelRecord, LabelSubmission } from "../../contract/labels";
import type { LabsApi } from "./labsApi";

export interface AccountApi {
  register(registration: Registration): Promise<SignedIn>;
  login(credentials: Credentials): Promise<SignedIn>;
  /** Revokes the token and the push token that came with it. */
  logout(): Promise<void>;
  setPreferences(preferences: Partial<Preferences>): Promise<User>;
  deleteAccount(): Promise<void>;
}

/** A stretch of a stored file. */
export interface FilePiece {
  path: string;
  offset: number;
  length: number;
}

export interface BackupApi {
  putImage(id: string, image: ImageSubmission): Promise<ImageRecord>;
  patchImage(id: string, edit: ImageEdit): Promise<ImageRecord>;
  deleteImage(id: string): Promise<void>;
  putLabel(id: string, label: LabelSubmission): Promise<LabelRecord>;
  deleteLabel(id: string): Promise<void>;
  changes(since: string | null): Promise<Changes>;
  uploadState(id: string): Promise<UploadState>;
  upload(
    id: string,
    part: FilePart,
    piece: FilePiece,
    onProgress?: (sentBytes: number) => void,
  ): Promise<UploadState>;
  /** Writes the file to a stored path. The caller checks it before trusting it. */
  download(id: string, part: FilePart, path: string): Promise<void>;
}

export type Api = AccountApi & BackupApi & LabsApi;
