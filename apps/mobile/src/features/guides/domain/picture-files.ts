/** Downloaded pictures, in a place that the system does not purge. */
export interface PictureFiles {
  /** Resolves to the file's size in bytes. */
  download(url: string, name: string): Promise<number>;
  names(): Promise<string[]>;
  /** An address that an image view can show; null if the file is gone. */
  uriOf(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
}
