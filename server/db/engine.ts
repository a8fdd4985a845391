import type { Dialect } from "kysely";
import type { ServerEvent } from "../live/events";
import type { Db } from "./tables";

export interface Listener {
  hear(event: ServerEvent): void;
  /** Events may have gone unheard. */
  missed(): void;
}

/** The little that differs between SQLite and PostgreSQL. */
export interface Engine {
  dialect: Dialect;
  /**
   * Runs a transaction that no other write overlaps, in any process. Listeners hear the events that
   * it has put in `events`, if and when it commits.
   */
  transact<T>(db: Db, events: ServerEvent[], work: (tx: Db) => Promise<T>): Promise<T>;
  /** Resolves once listening, with the way to stop. */
  listen(listener: Listener): Promise<() => Promise<void>>;
}
