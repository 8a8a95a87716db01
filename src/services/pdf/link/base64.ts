export { fromByteArray, toByteArray } from 'react-native-quick-base64';
