/** The system's photo picker, and the app's own copies of what she picked. */
export interface PhotoLibrary {
  /** Resolves to the ids of the new copies, or to none when she cancels. Rejects when the picker fails. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns `undefined` when this phone has no copy of the photo. */
  findUri(photoId: string): string | undefined;
  readBase64(photoId: string): Promise<string>;
  deleteCopiesExcept(photoIds: readonly string[]): void;
}
