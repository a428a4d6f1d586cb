/** The response of every list route. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
