import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';

export const MAX_IMAGE_BYTE_COUNT = 5 * 1024 * 1024;
export const STORED_IMAGE_MIME_TYPE = 'image/jpeg';

export interface StoredImage {
  id: string;
  ownerId: string;
  campusId: string;
  /** The users besides the owner who can read it. */
  viewerIds: string[];
  /** True when the admins of `campusId` can read it. */
  isVisibleToAdmins: boolean;
  thumbnailBase64: string;
  /** When an image that was never attached is deleted; null once it is attached. */
  expiresAt: EpochMs | null;
  createdAt: EpochMs;
}

/** The full size is a document of its own, so that reading a thumbnail does not download it. */
export interface ImageContent {
  base64: string;
}

export const imagePaths = {
  images: 'images' as CollectionPath<StoredImage>,
  image: (imageId: string): DocumentPath<StoredImage> => `images/${imageId}`,
  fullSize: (imageId: string): DocumentPath<ImageContent> => `images/${imageId}/content/full`,
};
