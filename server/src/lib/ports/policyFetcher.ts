/** A document that cannot be had gives a `PolicyError`. */
export interface PolicyFetcher {
  download(url: string): Promise<Buffer>;
  readFile(path: string): Promise<Buffer>;
  /** In bytes, and 0 if there is no such file. */
  sizeOfFile(path: string): Promise<number>;
}
