import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';

export interface StoredImage {
  id: string;
  ownerId: string;
  campusId: string;
  /** The users besides the owner who can read it. */
  viewerIds: string[];
  /** True when the admins of `campusId` can read it. */
  isVisibleToAdmins: boolean;
  /** When an image that was never attached is deleted; null once it is attached. */
  expiresAt: EpochMs | null;
  createdAt: EpochMs;
}

export const imagePaths = {
  images: 'images' as CollectionPath<StoredImage>,
  image: (imageId: string): DocumentPath<StoredImage> => `images/${imageId}`,
};
