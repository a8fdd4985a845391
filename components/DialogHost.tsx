/** Phones ask questions in the system's dialog, which needs no place in the tree. */
export function DialogHost(): null {
  return null;
}
