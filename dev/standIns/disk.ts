/** Where a stand-in keeps its values: a Map in tests, and the browser's storage in the preview. */
export interface Disk {
  get(key: string): string | null | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): Iterable<string>;
}
