export { loadPhoto } from './loadPhoto';
export { NotAPictureError, pickPhoto, pickPhotoFile, type PickedPhoto } from './pickPhoto';
export { storePhoto, type StoredPhoto } from './storePhoto';
