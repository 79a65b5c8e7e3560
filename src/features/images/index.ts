export {ImageField} from './components/ImageField';
export {ImageSourceSheet} from './components/ImageSourceSheet';
export {ImageThumbnail, PickedImagePreview} from './components/ImageThumbnail';
export {storePickedImage} from './data/pickedImages';
export {useImageUpload, type ImageUpload} from './hooks/useImageUpload';
