import type {ImageErrorCode} from '@domain/callables/images';

export const imagesStrings = {
  source: {
    title: 'Add a photo',
    camera: 'Take a photo',
    gallery: 'Choose from gallery',
  },
  permissionDenied: {
    camera: 'Oyenko isn’t allowed to use your camera. Allow it in Settings, or use your gallery.',
    gallery: 'Oyenko isn’t allowed to see your photos. Allow it in Settings.',
  },
  unavailable: {
    camera: 'The camera isn’t available. Choose a photo from your gallery instead.',
    gallery: 'We couldn’t open that photo. Try another one.',
  },
  field: {
    add: 'Add a photo',
    addHint: 'Camera or gallery',
    addLabel: '{{label}}: add a photo',
    uploading: 'Uploading…',
    uploadSize: '{{kilobytes}} KB',
    uploaded: 'Photo added',
    failed: 'Not uploaded',
    retry: 'Retry upload: {{label}}',
    replace: 'Replace: {{label}}',
    remove: 'Remove: {{label}}',
  },
  thumbnail: {
    open: 'View {{label}}',
    retry: '{{label}} didn’t load. Retry',
    removed: '{{label}} is no longer available',
  },
  viewer: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    loading: 'Loading the full photo…',
    offline: 'You’re offline, so this is a smaller copy.',
    failed: 'The full photo didn’t load.',
    removed: 'The full photo is no longer available.',
  },
};

export const imageErrorStrings: Record<ImageErrorCode, string> = {
  imageTooLarge: 'That photo is over 5 MB. Choose a smaller one.',
  imageTooManyPixels: 'That photo is over 50 megapixels. Choose a smaller one.',
  imageUnreadable: 'That file isn’t a photo we can use. Choose a JPEG, PNG or WebP.',
};
